import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAccount } from '@/hooks/session/account';
import { useWatched } from '@/hooks/session/watched';
import { MemoSession } from '@/services/records/write/memo-session';
import type { MemoStatus } from '@/services/records/write/record-editor';
import type { RecordTarget } from '@/services/records/write/record-write';
import type { Part } from '@/services/session/versions';
import { toastDiskFailure } from './records';

const MEMO_PARTS: Part[] = ['answers', 'outbox', 'drafts'];

/** One student's memo for one week. Mount it afresh for another. */
export function useMemoSession(target: RecordTarget): MemoSession {
  const { editor } = useAccount();
  const [field] = useState(() => new MemoSession(editor, target, toastDiskFailure));
  const navigation = useNavigation();
  // Blur does not fire on going back, on changing tab or student, or on Android's Back key.
  useEffect(() => navigation.addListener('blur', field.queue), [field, navigation]);
  useEffect(() => () => void field.queue(), [field]);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', field.queue);
    return () => subscription.remove();
  }, [field]);
  return field;
}

export const useMemoText = (field: MemoSession): string => useWatched(MEMO_PARTS, () => field.text);

export const useMemoStatus = (field: MemoSession): MemoStatus | undefined =>
  useWatched(MEMO_PARTS, () => field.status);

/** The memo most recently queued on this phone, unless someone else's has taken its place. */
export function useLastMemo():
  { target: RecordTarget; at: number; status: MemoStatus } | undefined {
  return useWatched(MEMO_PARTS, ({ editor }) => {
    const last = editor.lastMemo;
    const status = last && editor.memoStatus(last.target, last.text);
    return last && status && { target: last.target, at: last.at, status };
  });
}
