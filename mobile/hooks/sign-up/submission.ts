import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { failureMessage } from '@/hooks/ui/error-text';
import { feelRefusal } from '@/lib/haptics';
import { failureCode, type FailureCode } from '@/services/api/api-error';

export interface Submission<Input> {
  submit: (input: Input) => void;
  busy: boolean;
  error: unknown;
}

/** Sends one step to the server, once however fast the taps come. */
export function useSubmission<Input = void>(
  send: (input: Input) => Promise<unknown>,
  onFailure?: (error: unknown) => void,
): Submission<Input> {
  // isPending turns true only at the next render, which a second tap can beat.
  const isSending = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: send,
    // The input may be a password or a PIN.
    gcTime: 0,
    onError: (failure) => {
      feelRefusal();
      AccessibilityInfo.announceForAccessibility(failureMessage(failure));
      onFailure?.(failure);
    },
    onSettled: () => (isSending.current = false),
  });
  return {
    submit: (input) => {
      if (isSending.current) return;
      isSending.current = true;
      mutate(input);
    },
    busy: isPending,
    error,
  };
}

/**
 * A refusal named in `blame` shows beside that field, in the words of `reword` if it has some.
 * `error` holds any other failure.
 */
export function useFormSubmission<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  send: (values: Parsed) => Promise<unknown>,
  blame: Partial<Record<FailureCode, FieldPath<Values>>>,
  reword: Partial<Record<FailureCode, string>> = {},
): Submission<void> {
  const submission = useSubmission(send, (error) => {
    const field = blame[failureCode(error)];
    const message = reword[failureCode(error)] ?? failureMessage(error);
    if (field) form.setError(field, { type: failureCode(error), message }, { shouldFocus: true });
  });
  return {
    ...submission,
    submit: () => void form.handleSubmit(submission.submit)(),
    error: blame[failureCode(submission.error)] ? null : submission.error,
  };
}
