import { endpoints, hasText, shownName } from '@ministry-records/core';
import * as z from 'zod';
import type { ShownRoster } from '../records/read/rosters';
import type { Matcher } from '../records/write/record-write';
import { Observable } from '../session/observable';
import { parseStored, readUnder, succeeds, type Storage } from '../session/storage';

const messageDraft = z.object({
  body: z.string(),
  priority: endpoints.createBriefing.body.shape.priority.optional(),
  /** The id under which it may already have arrived. */
  unconfirmedId: z.string().optional(),
  /** Release 0.1 did not store this. */
  about: z
    .object({
      kind: z.enum(['briefing', 'comment']),
      departmentId: z.string(),
      studentId: z.string(),
      studentName: z.string(),
    })
    .optional(),
});

export type MessageDraft = z.infer<typeof messageDraft>;

/** Briefings by student and comments by briefing, kept while unsent. Only a tap ever sends one. */
export class MessageDrafts extends Observable {
  private readonly drafts = new Map<string, MessageDraft>();

  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
  ) {
    super();
  }

  async load(): Promise<void> {
    for (const { key, text } of await readUnder(this.storage, this.prefix, messageDraft)) {
      this.hear(key, text);
    }
  }

  /** Follows what another tab has done to the disk. */
  hear(key: string, text: string | null): void {
    if (!key.startsWith(this.prefix)) return;
    this.drafts.set(key.slice(this.prefix.length), parseStored(text, messageDraft) ?? { body: '' });
    this.announce();
  }

  /** Those with any text, each with its subject's id. */
  all(matches: Matcher = () => true): [string, MessageDraft][] {
    return [...this.drafts].filter(
      ([subjectId, { body, about }]) => hasText(body) && matches(about ?? { studentId: subjectId }),
    );
  }

  for(subjectId: string): MessageDraft {
    return this.drafts.get(subjectId) ?? { body: '' };
  }

  /** Resolves to whether the phone's disk took the change. */
  update(subjectId: string, change: Partial<MessageDraft>): Promise<boolean> {
    const draft = { ...this.for(subjectId), ...change };
    const key = this.prefix + subjectId;
    this.drafts.set(subjectId, draft);
    this.announce();
    return succeeds(
      hasText(draft.body)
        ? this.storage.setItem(key, JSON.stringify(draft))
        : this.storage.multiRemove([key]),
    );
  }

  /** A lost department's drafts keep only her own words. */
  forgetNames(isLost: (departmentId: string) => boolean): void {
    for (const [subjectId, { about }] of this.all()) {
      if (!about?.studentName || !isLost(about.departmentId)) continue;
      void this.update(subjectId, { about: { ...about, studentName: '' } });
    }
  }

  /** Names the child where a draft does not. Release 0.1 kept a briefing's under her id alone. */
  fillNames(rosters: () => ShownRoster[]): void {
    for (const [subjectId, { about }] of this.all()) {
      const studentId = about?.studentId ?? subjectId;
      for (const { departmentId, students } of about?.studentName ? [] : rosters()) {
        const student = students.find(({ id }) => id === studentId);
        if (!student) continue;
        const named = { departmentId, studentId, studentName: shownName(student) };
        void this.update(subjectId, { about: { kind: about?.kind ?? 'briefing', ...named } });
        break;
      }
    }
  }

  discard(subjectId: string): Promise<boolean> {
    this.drafts.delete(subjectId);
    return this.update(subjectId, {});
  }

  /** Also removes the copies that are only on disk. */
  async discardAll(matches: Matcher): Promise<void> {
    for (const [subjectId] of this.all(matches)) this.drafts.delete(subjectId);
    this.announce();
    const stored = await readUnder(this.storage, this.prefix, messageDraft);
    const matching = stored.filter(({ key, value }) =>
      matches(value.about ?? { studentId: key.slice(this.prefix.length) }),
    );
    await this.storage.multiRemove(matching.map(({ key }) => key));
  }
}
