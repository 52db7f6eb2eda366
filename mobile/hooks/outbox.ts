import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { FailureCode } from '@/services/api/api-error';
import type { OutboxEntry } from '@/services/records/outbox';
import type { MemoWrite } from '@/services/records/record-write';
import { useAccount } from './account';
import { useRecords } from './records';

export function useSyncTrouble(): FailureCode | undefined {
  const { courier } = useAccount();
  return useSyncExternalStore(courier.subscribe, () => courier.trouble);
}

export function useRefusedWrites(): OutboxEntry[] {
  const { outbox } = useAccount();
  return useRecords(() => outbox.refusals());
}

export function useUnsendableDrafts(): MemoWrite[] {
  const { drafts } = useAccount();
  const select = useShallow(() => drafts.unsendable());
  return useSyncExternalStore(drafts.subscribe, () => select(undefined));
}

export function useNotSavedCount(): number {
  return useRefusedWrites().length + useUnsendableDrafts().length;
}
