import { subscribeWithSelector } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';

export type Part = 'answers' | 'outbox' | 'drafts' | 'messageDrafts' | 'sender';
type Counts = Record<Part, number>;

/** Counts the changes to each part of a user's data, which is changed in place, so that it can be watched. */
export type Versions = Mutate<StoreApi<Counts>, [['zustand/subscribeWithSelector', never]]>;

export const createVersions = (): Versions =>
  createStore(
    subscribeWithSelector(() => ({
      answers: 0,
      outbox: 0,
      drafts: 0,
      messageDrafts: 0,
      sender: 0,
    })),
  );

export function announce(versions: Versions, part: Part): void {
  versions.setState((counts) => ({ [part]: counts[part] + 1 }));
}
