import type { RecordState } from '@ministry-records/core';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { isSendable } from '@/services/records/drafts';
import type { MemoBase, RecordView } from '@/services/records/record-book';
import { idOf, type RecordPlace } from '@/services/records/record-write';
import { useAccount } from './account';
import { useRefusedWrites } from './outbox';
import { toastDiskFailure, useRecords } from './records';

export type MemoStatus =
  'diskFailed' | 'unsendable' | 'typing' | 'saving' | 'willSync' | 'refused' | 'saved';

const QUEUED_STATUS = { writing: 'saving', written: 'willSync', failed: 'diskFailed' } as const;

interface MemoEditor {
  text: string;
  status: MemoStatus | undefined;
  onFocus: () => void;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

interface Editing {
  text: string;
  base: MemoBase;
}

function useMemoStatus(place: RecordPlace, view: RecordView): MemoStatus | undefined {
  const { drafts } = useAccount();
  const draftStatus = useSyncExternalStore(drafts.subscribe, (): MemoStatus | undefined => {
    const draft = drafts.for(place);
    if (!draft) return undefined;
    if (draft.diskFailed) return 'diskFailed';
    return isSendable(draft.write) ? 'typing' : 'unsendable';
  });
  const isRefused = useRefusedWrites().some(
    ({ write }) =>
      write.field === 'memo' &&
      idOf(write) === idOf(place) &&
      write.updatedAt > (view.memoUpdatedAt ?? ''),
  );
  if (draftStatus) return draftStatus;
  if (view.memoDisk) return QUEUED_STATUS[view.memoDisk];
  if (isRefused) return 'refused';
  return view.memoUpdatedAt ? 'saved' : undefined;
}

/** One student's memo for one week. Mount it afresh for another. */
export function useMemoEditor(place: RecordPlace, answer: RecordState): MemoEditor {
  const { records, drafts } = useAccount();
  const view = useRecords(() => records.view(place, answer));
  const draft = useSyncExternalStore(drafts.subscribe, () => drafts.for(place)?.write);
  // While the field has the focus it shows only this, so no refetch can move text or break Hangul.
  const [heldText, setHeldText] = useState<string | null>(null);
  const editing = useRef<Editing | null>(null);
  const text = heldText ?? draft?.value ?? view.memo;

  const { studentId, weekKey } = place;
  const queueDraft = useCallback(async () => {
    if ((await drafts.queue({ studentId, weekKey })) === 'diskFailed') toastDiskFailure();
  }, [drafts, studentId, weekKey]);

  // Blur does not fire on going back, on changing tab or student, or on Android's Back key.
  useFocusEffect(useCallback(() => () => void queueDraft(), [queueDraft]));
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', queueDraft);
    return () => subscription.remove();
  }, [queueDraft]);

  const asShown = (): Editing => ({
    text,
    base: { memo: view.memo, seenMemoUpdatedAt: (draft ?? view).seenMemoUpdatedAt },
  });

  function hold(next: Editing | null): void {
    editing.current = next;
    setHeldText(next && next.text);
  }

  return {
    text,
    status: useMemoStatus(place, view),
    onFocus: () => hold(asShown()),
    onChangeText: (typed) => {
      const before = editing.current ?? asShown();
      // With no draft, whatever the field showed has been queued already.
      const base = drafts.for(place) ? before.base : { ...before.base, memo: before.text };
      void records.type(place, answer, base, typed);
      // A keyboard may commit its last syllable after the blur.
      if (editing.current) hold({ text: typed, base });
      else void queueDraft();
    },
    onBlur: () => {
      void queueDraft();
      hold(null);
    },
  };
}
