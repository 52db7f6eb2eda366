import {
  datedRecord,
  ERRORS,
  type Changes,
  type ReplyOf,
  type Roster,
  type WeekKey,
  type WeekRecord,
} from '@ministry-records/core';
import { ApiError, isRefusal } from '@/services/api/api-error';
import type { SignedInApi } from '@/services/api/signed-in-api';
import type { DiskCache } from '@/services/cache/disk-cache';
import type { RecordStore } from '../read/record-store';
import { toRequest } from '../write/record-write';
import type { UnsentWork } from '../write/unsent-work';
import type { OutboxEntry } from '../write/write-queue';

interface SyncOptions {
  api: SignedInApi;
  store: RecordStore;
  cache: DiskCache;
  work: UnsentWork;
  now: () => number;
  isOpen: (departmentId: string) => boolean;
  firstPoll: () => Promise<void> | undefined;
  /** Rejects if the memberships cannot be read. */
  checkMemberships: () => Promise<unknown>;
  onErased: (studentIds: string[]) => Promise<void>;
}

/** Every request that brings records. Each notes when it asked, and puts its answer in the store. */
export class RecordSync {
  constructor(private readonly options: SyncOptions) {}

  async readRoster(id: string, weekKey: WeekKey): Promise<Roster> {
    await this.options.firstPoll();
    return this.ask(
      this.options.api.call('getRoster', { params: { id, weekKey } }),
      (roster, at) => {
        if (this.options.isOpen(roster.departmentId)) this.options.store.hearRoster(roster, at);
      },
    );
  }

  async readRosters(departmentId: string, weekKey: WeekKey, only?: string[]): Promise<void> {
    const { api, store, isOpen } = this.options;
    const request = { params: { id: departmentId, weekKey }, query: { only: only?.join() } };
    await this.options.firstPoll();
    await this.ask(api.call('listRosters', request), ({ rosters, classIds }, askedAt) => {
      if (!isOpen(departmentId)) return;
      for (const roster of rosters) store.hearRoster(roster, askedAt);
      store.hearClassList({ departmentId, weekKey, classIds }, askedAt);
    });
  }

  async readTimeline(
    departmentId: string,
    id: string,
    before: WeekKey,
  ): Promise<ReplyOf<'getTimeline'>> {
    const { api, store, isOpen } = this.options;
    const query = { before: before || undefined };
    await this.options.firstPoll();
    return this.ask(api.call('getTimeline', { params: { id }, query }), (page, askedAt) => {
      if (isOpen(departmentId)) store.hearTimeline(id, before, page, { departmentId, askedAt });
    });
  }

  readChanges(cursor: string | undefined): Promise<Changes> {
    const { api, work } = this.options;
    return this.ask(api.call('getChanges', { query: { cursor } }), (changes, askedAt) => {
      work.confirmed.compareDatabase(changes.databaseId);
      for (const record of changes.records) this.hear(record, askedAt);
    });
  }

  async dismissReplacedMemo(id: string): Promise<void> {
    const reply = this.options.api.call('dismissReplacedMemo', { params: { id } });
    await this.ask(reply, (record, askedAt) => this.hear(record, askedAt));
  }

  /** A write leaves the outbox only once its answer is on disk, so it is always in one or the other. */
  readonly deliver = async (batch: OutboxEntry[]): Promise<void> => {
    const { api, store, cache, work, now } = this.options;
    const writes = batch.map(({ write }) => toRequest(write));
    const reply = api.call('putRecords', { body: { writes } });
    const { results, databaseId } = await this.ask(reply, (answer, askedAt) => {
      work.confirmed.compareDatabase(answer.databaseId);
      for (const result of answer.results) {
        if (!('record' in result) || !this.hear(result.record, askedAt)) continue;
        const { studentId, departmentId, classId, weekKey } = result.record;
        const hasRoster = store.rosters.find(classId, weekKey)?.weekKey === weekKey;
        if (!hasRoster) store.keepTimeline(studentId, departmentId);
      }
    });
    await cache.settled;
    api.requireLive();

    const taken: [OutboxEntry, WeekRecord][] = [];
    const refused: [OutboxEntry, ApiError][] = [];
    for (const [index, entry] of batch.entries()) {
      const result = results[index] ?? { code: 'server_error' };
      if (!work.outbox.waiting.get(entry.id)) continue;
      if ('record' in result) taken.push([entry, result.record]);
      else refused.push([entry, new ApiError(result.code, ERRORS[result.code]?.status ?? 400)]);
    }
    const confirmation = { databaseId, confirmedAt: now() };
    const kept = taken.map(([entry, record]) => work.confirmed.keep(entry, record, confirmation));
    await Promise.all([...kept, work.outbox.remove(taken.map(([entry]) => entry))]);
    await this.setAside(refused);
  };

  private async setAside(refused: [OutboxEntry, ApiError][]): Promise<void> {
    const { work, checkMemberships, onErased, now } = this.options;
    const at = new Date(now()).toISOString();
    const having = (code: string): string[] =>
      refused.flatMap(([{ write }, error]) => (error.code === code ? [write.studentId] : []));
    await onErased(having('student_erased'));
    // Only the memberships tell a write to hold for a lost department from one refused for good.
    if (having('no_access').length > 0) await checkMemberships();
    for (const [entry, error] of refused) {
      if (!isRefusal(error)) throw error;
      await work.outbox.refuse(entry, error.code, at);
    }
  }

  private hear(record: Changes['records'][number], askedAt: number): boolean {
    const { studentId, departmentId } = record;
    const { store, isOpen } = this.options;
    if (isOpen(departmentId))
      store.hearRecord(studentId, datedRecord.parse(record), { departmentId, askedAt });
    return isOpen(departmentId);
  }

  /** Call it in the same tick as the request. */
  private async ask<Reply>(
    request: Promise<Reply>,
    hear: (reply: Reply, askedAt: number) => void,
  ): Promise<Reply> {
    const { store } = this.options;
    const askedAt = store.known.moment();
    const reply = await request;
    hear(reply, askedAt);
    store.commit();
    return reply;
  }
}
