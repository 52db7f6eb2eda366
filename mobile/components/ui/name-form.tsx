import { zodResolver } from '@hookform/resolvers/zod';
import { nameField } from '@ministry-records/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useChange } from '@/hooks/session/requests';
import { useLeaveGuard } from '@/hooks/ui/leave-guard';
import { leaveScreen } from '@/lib/navigation';
import { failureCode } from '@/services/api/api-error';
import { device } from '@/stores/device';
import { ScrollScreen } from './screen';
import { SubmitBar } from './submit-bar';
import { FormField } from './text-field';

const nameForm = z.object({ name: nameField });

interface NameFormProps {
  title: string;
  label: string;
  hint?: string;
  submitLabel?: string;
  name?: string;
  /** `id` is for a new thing, and stays the same, so that a retry makes no duplicate. */
  save: (name: string, id: string) => Promise<unknown>;
  confirm?: (name: string) => Promise<boolean>;
  /** Says, in words, why a well-formed name cannot be used. */
  problem?: (name: string) => string | undefined;
  /** Where to go once saved, if not back. */
  next?: (id: string) => void;
  children?: ReactNode;
}

/** A screen that names or renames one thing. */
export function NameForm(props: NameFormProps): ReactElement {
  const { title, label, hint, submitLabel, name = '', save, confirm, next = leaveScreen } = props;
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(nameForm), defaultValues: { name } });
  const leave = useLeaveGuard(form.formState.isDirty);
  const [problem, setProblem] = useState<string>();
  const [id, setId] = useState(device.newId);
  const change = useChange((typed: string) => save(typed, id));

  const submit = form.handleSubmit(async (values) => {
    const found = props.problem?.(values.name);
    setProblem(found);
    if (found || (await confirm?.(values.name)) === false) return;
    change.mutate(values.name, {
      onSuccess: () => leave(() => next(id)),
      // An earlier try arrived, and the name has been edited since.
      onError: (error) => failureCode(error) === 'id_taken' && setId(device.newId()),
    });
  });
  return (
    <ScrollScreen
      title={title}
      footer={
        <SubmitBar label={submitLabel ?? t('common.save')} change={change} onPress={submit} />
      }
    >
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
    </ScrollScreen>
  );
}
