import type { ReactElement } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { FormField } from '@/components/ui';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;
const PASSWORD = { ...VERBATIM, secureTextEntry: true, autoComplete: 'current-password' } as const;
const CODE = {
  ...VERBATIM,
  autoCapitalize: 'characters',
  autoComplete: 'one-time-code',
  keyboardType: 'ascii-capable',
} as const;

/** Which keyboard each kind of field gets, and what a password manager may put in it. */
const KINDS = {
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  // iOS pairs a saved password with the field that it is told is the user name.
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email', textContentType: 'username' },
  password: PASSWORD,
  currentPassword: PASSWORD,
  newPassword: { ...PASSWORD, autoComplete: 'new-password' },
  resetCode: CODE,
  inviteCode: CODE,
  departmentName: {},
} satisfies Record<string, TextInputProps>;

const HINTS: Partial<Record<keyof typeof KINDS, 'name' | 'password' | 'code' | 'department'>> = {
  name: 'name',
  newPassword: 'password',
  resetCode: 'code',
  inviteCode: 'code',
  departmentName: 'department',
};

interface AccountFieldProps<Values extends FieldValues, Parsed> {
  form: UseFormReturn<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  kind: keyof typeof KINDS;
  /** What the keyboard's own key does: it moves to that field, or sends the form. */
  next: FieldPath<Values> | (() => void);
  label?: string;
  hint?: string;
  autoFocus?: boolean;
}

export function AccountField<Values extends FieldValues, Parsed>(
  props: AccountFieldProps<Values, Parsed>,
): ReactElement {
  const { form, kind, next, ...field } = props;
  const { t } = useTranslation();
  const hint = HINTS[kind] && t(`signUp.fields.${HINTS[kind]}Hint`);
  const onEnter: TextInputProps =
    typeof next === 'function'
      ? { enterKeyHint: 'done', onSubmitEditing: () => next() }
      : {
          enterKeyHint: 'next',
          // The keyboard stays up. A browser reads only the second of these.
          submitBehavior: 'submit',
          blurOnSubmit: false,
          onSubmitEditing: () => form.setFocus(next),
        };
  return (
    <FormField
      control={form.control}
      label={t(`signUp.fields.${kind}`)}
      hint={hint}
      {...KINDS[kind]}
      {...onEnter}
      {...field}
    />
  );
}
