import {
  birthYearField,
  guardianNoteField,
  LIMITS,
  nameField,
  tidyCode,
} from '@ministry-records/core';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormField } from '@/components/ui/text-field';

function readYear(typed: string): number | null {
  const digits = tidyCode(typed).replace(/년생?$/, '');
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export const studentForm = z.object({
  name: nameField,
  birthYear: z.string().transform(readYear).pipe(birthYearField.nullable()),
  guardianNote: guardianNoteField,
});

interface StudentFieldsProps {
  control: Control<z.input<typeof studentForm>, unknown, z.output<typeof studentForm>>;
  onSubmit: () => void;
  autoFocus?: boolean;
}

export function StudentFields({ control, onSubmit, autoFocus }: StudentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const submitting = { returnKeyType: 'done', onSubmitEditing: () => onSubmit() } as const;
  return (
    <>
      <FormField
        {...submitting}
        control={control}
        name="name"
        label={t('admin.students.name')}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="words"
        submitBehavior="submit"
      />
      <FormField
        {...submitting}
        control={control}
        name="birthYear"
        label={t('admin.students.birthYear')}
        inputMode="numeric"
      />
      <FormField
        control={control}
        name="guardianNote"
        label={t('admin.students.guardianNote')}
        limit={LIMITS.guardianNote}
        multiline
        className="min-h-24"
      />
    </>
  );
}
