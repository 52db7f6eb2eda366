import type { TextInputProps } from 'react-native';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

/** Which keyboard each kind of field gets, and what a password manager may put in it. */
export const FIELD_HINTS = {
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  // iOS pairs a saved password with the field that it is told is the user name.
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email', textContentType: 'username' },
  password: { ...VERBATIM, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, secureTextEntry: true, autoComplete: 'new-password' },
  code: {
    ...VERBATIM,
    autoCapitalize: 'characters',
    autoComplete: 'one-time-code',
    keyboardType: 'ascii-capable',
  },
} satisfies Record<string, TextInputProps>;

/** The keyboard's own key moves on, and the keyboard stays up. */
export const thenNext = (focusNext: () => void): TextInputProps => ({
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  // The same for a browser, where submitBehavior is not read.
  blurOnSubmit: false,
  onSubmitEditing: focusNext,
});

export const thenSend = (submit: () => void): TextInputProps => ({
  enterKeyHint: 'done',
  onSubmitEditing: () => submit(),
});
