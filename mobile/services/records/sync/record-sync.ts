import {
  datedRecord,
  ERRORS,
  type Changes,
  type DatedRecord,
  type MemoText,
  type ReplyOf,
  type RequestOf,
  type Roster,
  type WeekKey,
  type WeekRecord,
} from '@ministry-records/core';
import type { QueryKey } from '@tanstack/react-query';
import { ApiError, isRefusal } from '@/services/api/api-error';
import type { SignedInApi } from '@/services/api/signed-in-api';
import { parseKey, recordKeys } from '@/services/cache/cache-keys';
import type { DiskCache } from '@/services/cache/disk-cache';
import { announce } from '@/services/session/versions';
import type { RecordStore } from '../read/record-store';
import { isHers } from '../read/rosters';
import { toRequest, type RecordAddress } from '../write/record-write';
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
  onOutdated: (classIds: string[]) => void;
}

/** Puts one answer, or one part of a reply, in the store and on the disk. */
type Keep = (queryKey: QueryKey, data: unknown) => void;

const keyOfRoster = ({ departmentId, weekKey, classId }: Roster): QueryKey =>
  recordKeys.roster(departmentId, weekKey, classId);

/** Every request that brings records. Each notes when it asked, and puts its answer in the store. */
export class RecordSync {
  constructor(private readonly options: SyncOptions) {}

  async readRoster(id: string, weekKey: WeekKey): Promise<Roster> {
    await this.options.firstPoll();
    const reply = this.options.api.call('getRoster', { params: { id, weekKey } });
    return this.ask(reply, (roster, keep) => keep(keyOfRoster(roster), roster));
  }

  /** Resolves to the ids of all that week's classes. */
  async readRosters(
    id: string,
    weekKey: WeekKey,
    query?: RequestOf<'listRosters'>['query'],
  ): Promise<string[]> {
    await this.options.firstPoll();
    const reply = this.options.api.call('listRosters', { params: { id, weekKey }, query });
    const answer = await this.ask(reply, ({ rosters, classIds }, keep) => {
      for (const roster of rosters) keep(keyOfRoster(roster), roster);
      keep(recordKeys.rosters(id, weekKey), { classIds });
    });
    // A class that is no longer hers is not in that answer, and the copy here still says that it is.
    const held = answer.classIds.filter((classId) =>
      isHers(this.options.store.rosters.find(classId, weekKey)),
    );
    return query?.mine && held.length > answer.rosters.length
      ? this.readRosters(id, weekKey)
      : answer.classIds;
  }

  async readTimeline(
    departmentId: string,
    id: string,
    before: WeekKey,
  ): Promise<ReplyOf<'getTimeline'>> {
    await this.options.firstPoll();
    const query = { before: before || undefined };
    const reply = this.options.api.call('getTimeline', { params: { id }, query });
    return this.ask(reply, (page, keep) =>
      keep(recordKeys.timeline(departmentId, before, id), page),
    );
  }

  readChanges(cursor: string | undefined): Promise<Changes> {
    const { api, work } = this.options;
    return this.ask(api.call('getChanges', { query: { cursor } }), (changes, keep) => {
      work.confirmed.compareDatabase(changes.databaseId);
      this.keepRecords(changes.records, keep);
    });
  }

  async hideText(id: string): Promise<void> {
    const reply = this.options.api.call('dismissReplacedMemo', { params: { id } });
    await this.ask(reply, (record, keep) => this.keepRecords([record], keep));
  }

  /** Also takes it out of the edits kept for resending, and out of answers from when it was shown. */
  async deleteText(address: RecordAddress, { id, memo, writtenAt }: MemoText): Promise<void> {
    const { api, cache, work } = this.options;
    await api.call('deleteMemoVersion', { params: { id } });
    await work.confirmed.eraseText(address, memo);
    await cache.scrub((value) => {
      const part = value as Partial<MemoText & DatedRecord> | null;
      const isIt = part?.memo === memo && (part.writtenAt ?? part.memoUpdatedAt) === writtenAt;
      return isIt ? { ...part, memo: '' } : value;
    });
  }

  /** A write leaves the outbox only once its answer is on disk, so it is always in one or the other. */
  readonly deliver = async (batch: OutboxEntry[]): Promise<void> => {
    const { api, cache, work, now } = this.options;
    const writes = batch.map(({ write }) => toRequest(write));
    const reply = api.call('putRecords', { body: { writes } });
    const { results, databaseId } = await this.ask(reply, (answer, keep) => {
      work.confirmed.compareDatabase(answer.databaseId);
      this.keepRecords(
        answer.results.flatMap((result) => ('record' in result ? result.record : [])),
        keep,
      );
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

  private keepRecords(records: Changes['records'], keep: Keep): void {
    const { store, onOutdated } = this.options;
    const outdated = records.flatMap((record) => store.rostersOutdatedBy(record.studentId, record));
    for (const record of records) {
      keep(
        recordKeys.record(record.departmentId, record.weekKey, record.studentId),
        datedRecord.parse(record),
      );
    }
    if (outdated.length > 0) onOutdated([...new Set(outdated)]);
  }

  /** Call it in the same tick as the request. */
  private async ask<Reply>(
    request: Promise<Reply>,
    split: (reply: Reply, keep: Keep) => void,
  ): Promise<Reply> {
    const { store, cache, work, isOpen, now } = this.options;
    const askedAt = store.known.moment(now());
    const reply = await request;
    split(reply, (queryKey, data) => {
      if (!isOpen(parseKey(queryKey).departmentId)) return;
      const answer = { queryKey, data, askedAt, heardAt: store.known.moment(now()) };
      if (store.receive(answer)) cache.keep(answer);
    });
    announce(work.versions, 'answers');
    return reply;
  }
}
