import type { MemoVersion } from '@ministry-records/core';
import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useAccount } from '@/hooks/session/account';
import { useChange, type Change } from '@/hooks/session/mutations';
import { toastFailure } from '@/hooks/ui/error-text';
import { departmentKey } from '@/services/cache/cache-keys';
import { MemoSession } from '@/services/records/write/memo-session';
import type { MemoStatus } from '@/services/records/write/record-editor';
import { idOf, type RecordPlace } from '@/services/records/write/record-write';
import { toastDiskFailure, useRecords, useWatched } from './records';

export type { MemoStatus };

/** One student's memo for one week. Mount it afresh for another. */
export function useMemoSession(place: RecordPlace): MemoSession {
  const { editor } = useAccount();
  const [field] = useState(() => new MemoSession(editor, place, toastDiskFailure));

  // Blur does not fire on going back, on changing tab or student, or on Android's Back key.
  useFocusEffect(useCallback(() => () => void field.queue(), [field]));
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', field.queue);
    return () => subscription.remove();
  }, [field]);
  return field;
}

export const useMemoText = (field: MemoSession): string =>
  useSyncExternalStore(field.watch, () => field.text);

export const useMemoStatus = (field: MemoSession): MemoStatus | undefined =>
  useSyncExternalStore(field.watch, () => field.status);

interface MemoVersions {
  versions: MemoVersion[] | undefined;
  error: unknown;
  refetch: () => unknown;
  remove: Change<string>;
}

export function useMemoVersions(place: RecordPlace, enabled = true): MemoVersions {
  const { api, store } = useAccount();
  const { departmentId, studentId, weekKey } = place;
  // Only a new memo, or a change in those that it replaced, makes a version.
  const savedAs = useRecords(() => {
    const known = store.known.get(studentId, weekKey);
    return known?.memoUpdatedAt && known.memoUpdatedAt + known.replacedMemos.map(({ id }) => id);
  });
  const { data, error, refetch } = useQuery({
    queryKey: departmentKey(departmentId, 'versions', weekKey, studentId, savedAs),
    queryFn: async () =>
      savedAs
        ? (await api.call('listMemoVersions', { params: { recordId: idOf(place) } })).versions
        : [],
    enabled,
    staleTime: 0,
    gcTime: 0,
    placeholderData: (before, query) => (query?.queryKey.includes(studentId) ? before : undefined),
  });
  const remove = useChange(
    (id: string) => api.call('deleteMemoVersion', { params: { id } }).catch(toastFailure),
    refetch,
  );
  return { versions: data, error, refetch, remove };
}

/** The memo most recently queued on this phone, unless someone else's has taken its place. */
export function useLastMemo(): { place: RecordPlace; at: number; status: MemoStatus } | undefined {
  const { editor } = useAccount();
  return useWatched(editor, () => {
    const last = editor.lastMemo;
    const status = last && editor.memoStatus(last.place, last.text);
    return last && status && { place: last.place, at: last.at, status };
  });
}
