import { MessageDrafts } from '../message-drafts';
import type { Storage } from '../storage';
import { Drafts } from './drafts';
import { Outbox } from './outbox';
import { OutboxDisk } from './outbox-disk';

/** What one user has written on this phone that the server does not have yet. */
export interface UnsentWork {
  outbox: Outbox;
  drafts: Drafts;
  messages: MessageDrafts;
}

/** Rejects when the disk cannot be read, rather than overlook a write. */
export async function loadUnsentWork(
  storage: Storage,
  userId: string,
  newId: () => string,
): Promise<UnsentWork> {
  const outbox = new Outbox(new OutboxDisk(storage, userId), newId);
  const drafts = new Drafts(storage, userId, outbox);
  const messages = new MessageDrafts(storage, userId);
  await outbox.load();
  await drafts.load();
  await messages.load();
  return { outbox, drafts, messages };
}
