import { endpoints } from '@ministry-records/core';
import * as z from 'zod';
import { keysUnder, readUnder, succeeds, type Storage } from './storage';

const messageDraft = z.object({
  body: z.string(),
  priority: endpoints.createBriefing.body.shape.priority.optional(),
  /** The id under which it may already have arrived. */
  unconfirmedId: z.string().optional(),
});

export type MessageDraft = z.infer<typeof messageDraft>;

const hasText = ({ body }: MessageDraft): boolean => body.trim() !== '';

/** Briefings by student and comments by briefing, kept while unsent. Only a tap ever sends one. */
export class MessageDrafts {
  private readonly prefix: string;
  private readonly drafts = new Map<string, MessageDraft>();

  constructor(
    private readonly storage: Storage,
    userId: string,
  ) {
    this.prefix = `message:${userId}:`;
  }

  async load(): Promise<void> {
    for (const { key, value } of await readUnder(this.storage, this.prefix, messageDraft)) {
      this.drafts.set(key.slice(this.prefix.length), value);
    }
  }

  get size(): number {
    return [...this.drafts.values()].filter(hasText).length;
  }

  for(subjectId: string): MessageDraft {
    return this.drafts.get(subjectId) ?? { body: '' };
  }

  /** Resolves to whether the phone's disk took the change. */
  update(subjectId: string, change: Partial<MessageDraft>): Promise<boolean> {
    const draft = { ...this.for(subjectId), ...change };
    const key = this.prefix + subjectId;
    this.drafts.set(subjectId, draft);
    return succeeds(
      hasText(draft)
        ? this.storage.setItem(key, JSON.stringify(draft))
        : this.storage.multiRemove([key]),
    );
  }

  discard(subjectId: string): Promise<boolean> {
    this.drafts.delete(subjectId);
    return this.update(subjectId, {});
  }

  async discardAll(): Promise<void> {
    this.drafts.clear();
    await this.storage.multiRemove(await keysUnder(this.storage, this.prefix));
  }
}
