import { zodResolver } from '@hookform/resolvers/zod';
import {
  birthYearField,
  guardianNoteField,
  LIMITS,
  nameField,
  nameKey,
  readBirthYear,
  tidyCode,
} from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useController, type Control, type Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormField, Notice, TextField } from '@/components/ui';
import { useStudentSearch } from '@/hooks/admin/class-students';
import { useThisYear } from '@/hooks/records/week';
import { problemMessage } from '@/hooks/ui/error-text';

export type TypedDetails = Record<'name' | 'birthYear' | 'guardianNote', string>;

export interface Details {
  name: string;
  birthYear: number | null;
  guardianNote: string;
}

type DetailsControl = Control<TypedDetails, unknown, Details>;

export function useDetailsResolver(): Resolver<TypedDetails, unknown, Details> {
  const { t } = useTranslation();
  const thisYear = useThisYear();
  const isToCome = (typed: string): boolean =>
    /^\d{4}$/.test(tidyCode(typed)) && Number(tidyCode(typed)) > thisYear;
  const birthYear = z
    .string()
    .refine((typed) => !isToCome(typed), t('admin.students.yearToCome'))
    .transform((typed) => (tidyCode(typed) ? (readBirthYear(typed, thisYear) ?? NaN) : null))
    .pipe(birthYearField.nullable());
  return zodResolver(z.object({ name: nameField, birthYear, guardianNote: guardianNoteField }));
}

function NamesakeNotice({ name, ownId }: { name: string; ownId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const key = nameKey(name);
  const namesake = useStudentSearch(name).items?.find(
    (student) => student.id !== ownId && nameKey(student.name) === key,
  );
  if (!namesake) return null;
  const text = t('admin.students.namesake', { name: namesake.name, className: namesake.className });
  return <Notice tone="absent" text={text} />;
}

interface StudentFieldsProps {
  control: DetailsControl;
  onSubmit: () => void;
  /** The student being edited. */
  id?: string;
  /** Is offered whatever is pasted into Name, and says whether it took it as a list. */
  takeList?: (text: string) => boolean;
}

function NameField({ control, onSubmit, id, takeList }: StudentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, isDirty },
  } = useController({ control, name: 'name' });

  function change(text: string): void {
    // In a browser, Enter in a field of several lines arrives as a line end.
    if (text !== value && text.replace('\n', '') === value) return onSubmit();
    const isPasted = text.length > value.length + 2;
    if (!isPasted || !takeList?.(text)) onChange(isPasted ? text.replace(/\n$/, '') : text);
  }

  return (
    <>
      <TextField
        ref={ref}
        value={value}
        onChangeText={change}
        onBlur={onBlur}
        error={error?.message && problemMessage(error.message)}
        label={t('admin.students.name')}
        // A field of one line would lose a pasted list's line ends.
        multiline={takeList !== undefined}
        numberOfLines={1}
        className=""
        autoFocus={takeList !== undefined}
        autoCorrect={false}
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => onSubmit()}
      />
      {isDirty && value.trim().length > 1 && <NamesakeNotice name={value} ownId={id} />}
    </>
  );
}

export function StudentFields(props: StudentFieldsProps): ReactElement {
  const { control, onSubmit } = props;
  const { t } = useTranslation();
  return (
    <>
      <NameField {...props} />
      <FormField
        control={control}
        name="birthYear"
        label={t('admin.students.birthYear')}
        inputMode="numeric"
        returnKeyType="done"
        onSubmitEditing={() => onSubmit()}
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
