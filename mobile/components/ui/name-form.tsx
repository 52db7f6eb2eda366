import { zodResolver } from '@hookform/resolvers/zod';
import { nameField } from '@ministry-records/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import type { Change } from '@/hooks/session/mutations';
import { useLeaveGuard } from '@/hooks/ui/leave-guard';
import { leaveScreen } from '@/lib/navigation';
import { Screen, ScrollBody } from './screen';
import { SubmitBar } from './submit-bar';
import { FormField } from './text-field';

const nameForm = z.object({ name: nameField });

interface NameFormProps<Input, Reply> {
  title: string;
  label: string;
  hint?: string;
  submitLabel?: string;
  name?: string;
  change: Change<Input, Reply>;
  toInput: (name: string) => NoInfer<Input>;
  /** Says, in words, why a well-formed name cannot be used. */
  problem?: (name: string) => string | undefined;
  /** Where to go once saved, if not back. */
  next?: (reply: Reply) => void;
  children?: ReactNode;
}

/** A screen that names or renames one thing. */
export function NameForm<Input, Reply>(props: NameFormProps<Input, Reply>): ReactElement {
  const { title, label, hint, submitLabel, name = '', change, toInput, next = leaveScreen } = props;
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(nameForm), defaultValues: { name } });
  const leave = useLeaveGuard(form.formState.isDirty);
  const [problem, setProblem] = useState<string>();
  const submit = form.handleSubmit((values) => {
    const found = props.problem?.(values.name);
    setProblem(found);
    if (found) return;
    change.mutate(toInput(values.name), { onSuccess: (reply) => leave(() => next(reply)) });
  });
  return (
    <Screen
      title={title}
      footer={
        <SubmitBar label={submitLabel ?? t('common.save')} change={change} onPress={submit} />
      }
    >
      <ScrollBody>
        <FormField
          control={form.control}
          name="name"
          label={label}
          hint={hint}
          error={problem}
          onChange={() => setProblem(undefined)}
          autoFocus
          editable={!change.isPending}
          returnKeyType="done"
          onSubmitEditing={() => submit()}
        />
        {props.children}
      </ScrollBody>
    </Screen>
  );
}
