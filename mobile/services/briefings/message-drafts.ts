import { endpoints, hasText, shownName } from '@ministry-records/core';
import * as z from 'zod';
import { failureCode } from '../api/api-error';
import { SignedInApi } from '../api/signed-in-api';
import type { ShownRoster } from '../records/read/rosters';
import type { Matcher } from '../records/write/record-write';
import { parseStored, readUnder, succeeds, type Storage } from '../session/storage';
import { announce, type Versions } from '../session/versions';

const messageDraft = z.object({
  body: z.string(),
  priority: endpoints.createBriefing.body.shape.priority.optional(),
  /** The id under which it may already have arrived. */
  unconfirmedId: z.string().optional(),
  /** That of the last message which was seen to have arrived. */
  arrivedId: z.string().optional(),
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
export class MessageDrafts {
  private readonly drafts = new Map<string, MessageDraft>();

  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
    readonly versions: Versions,
  ) {}

  async load(): Promise<void> {
    for (const { key, text } of await readUnder(this.storage, this.prefix, messageDraft)) {
      this.followOtherTab(key, text);
    }
  }

  /** Follows what another tab has done to the disk. */
  followOtherTab(key: string, text: string | null): void {
    if (!key.startsWith(this.prefix)) return;
    this.drafts.set(key.slice(this.prefix.length), parseStored(text, messageDraft) ?? { body: '' });
    announce(this.versions, 'messageDrafts');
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
    announce(this.versions, 'messageDrafts');
    return succeeds(
      hasText(draft.body)
        ? this.storage.setItem(key, JSON.stringify(draft))
        : this.storage.multiRemove([key]),
    );
  }

  /** The id is kept with the draft, so sending again makes no duplicate even after a restart. */
  async send(
    subjectId: string,
    about: MessageDraft['about'],
    api: SignedInApi,
    newId: () => string,
  ): Promise<void> {
    const { body, priority = 'normal', unconfirmedId: id = newId() } = this.for(subjectId);
    const isComment = about?.kind === 'comment';
    await this.update(subjectId, { unconfirmedId: id, about });
    try {
      await (isComment
        ? api.call('addComment', { params: { id: subjectId }, body: { id, body } })
        : api.call('createBriefing', { body: { id, body, priority, studentId: subjectId } }));
      await this.dropSent(subjectId, { id, body });
    } catch (error) {
      if (failureCode(error) !== 'id_taken') throw error;
      // An earlier try arrived, with other text. A second briefing is for her to decide on.
      await this.dropArrived(api);
      if (!isComment || this.for(subjectId).unconfirmedId) throw error;
      await this.send(subjectId, about, api, newId);
    }
  }

  /** A message has arrived. Whatever she has typed since stays a draft. */
  private async dropSent(subjectId: string, sent: { id: string; body: string }): Promise<void> {
    const { body, priority, unconfirmedId } = this.for(subjectId);
    if (unconfirmedId !== sent.id) return;
    const rest = body.startsWith(sent.body) ? body.slice(sent.body.length) : body;
    await this.update(subjectId, {
      body: rest,
      priority: hasText(rest) ? priority : undefined,
      unconfirmedId: undefined,
      arrivedId: sent.id,
    });
  }

  /** Asks after each message whose reply was lost. */
  async dropArrived(api: SignedInApi): Promise<void> {
    for (const [subjectId, { unconfirmedId, about }] of [...this.drafts]) {
      if (!unconfirmedId) continue;
      const id = about?.kind === 'comment' ? subjectId : unconfirmedId;
      const thread = await api.call('getBriefing', { params: { id } }).catch(() => undefined);
      for (const message of thread ? [thread, ...thread.comments] : [])
        await this.dropSent(subjectId, message);
    }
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
    announce(this.versions, 'messageDrafts');
    const stored = await readUnder(this.storage, this.prefix, messageDraft);
    const matching = stored.filter(({ key, value }) =>
      matches(value.about ?? { studentId: key.slice(this.prefix.length) }),
    );
    await this.storage.multiRemove(matching.map(({ key }) => key));
  }
}
