import { create } from 'zustand';

export interface Question<Answer extends string = string> {
  title: string;
  message?: string;
  /** Cancel is added after these. */
  choices: { answer: Answer; label: string; destructive?: boolean; secondary?: boolean }[];
}

interface OpenQuestion extends Question {
  settle: (answer: string | null) => void;
}

export const useDialog = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

export function dismissDialog(): void {
  useDialog.getState().question?.settle(null);
}

/** Resolves to the chosen answer, or to null on Cancel. */
export function ask<Answer extends string>(question: Question<Answer>): Promise<Answer | null> {
  dismissDialog();
  return new Promise((resolve) => {
    const settle = (answer: string | null): void => {
      useDialog.setState({ question: null });
      resolve(answer as Answer | null);
    };
    useDialog.setState({ question: { ...question, settle } });
  });
}

export async function confirmDestructive(
  title: string,
  message: string,
  label: string,
): Promise<boolean> {
  const choices = [{ answer: 'yes', label, destructive: true }];
  return (await ask({ title, message, choices })) !== null;
}
