import {
  endpoints,
  TOPICS,
  type Changes,
  type ErrorBody,
  type Me,
  type Membership,
} from '@ministry-records/core';
import { QueryClient, QueryObserver, type Query, type QueryKey } from '@tanstack/react-query';
import { SignedInApi } from '../api/signed-in-api';
import { ME_KEY, parseKey } from '../cache/cache-keys';
import { DiskCache, keepPriority, wipeCaches } from '../cache/disk-cache';
import { RecordBook } from '../records/read/record-book';
import { RecordStore } from '../records/read/record-store';
import { ChangePoller } from '../records/sync/change-poller';
import { RecordSync } from '../records/sync/record-sync';
import { reread, rereadClasses } from '../records/sync/reread';
import { Sender } from '../records/sync/sender';
import { RecordEditor } from '../records/write/record-editor';
import { inDepartment, type UnsentWork } from '../records/write/unsent-work';
import type { Device } from './device';
import { succeeds } from './storage';
import { announce } from './versions';

const QUERY_DEFAULTS = {
  queries: {
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
    staleTime: 15_000,
    gcTime: Infinity,
  },
  mutations: { networkMode: 'always' },
} as const;

export const isOpenTo = (membership: Membership): boolean =>
  membership.status === 'active' && !membership.departmentArchived;

/** All that belongs to one signed-in user. The next user gets a new one and shares none of it. */
export class Account {
  readonly api: SignedInApi;
  readonly outbox: UnsentWork['outbox'];
  readonly drafts: UnsentWork['drafts'];
  readonly messageDrafts: UnsentWork['messageDrafts'];
  readonly queries = new QueryClient({ defaultOptions: QUERY_DEFAULTS });
  readonly me: QueryObserver<Me>;
  readonly cache: DiskCache;
  readonly store: RecordStore;
  readonly records: RecordBook;
  readonly editor: RecordEditor;
  readonly sync: RecordSync;
  readonly sender: Sender;
  readonly poller: ChangePoller;
  private readonly stops: (() => void)[] = [];
  private memberships: Membership[] | undefined;

  constructor(
    accessToken: string,
    private readonly device: Device,
    readonly work: UnsentWork,
    onRefreshRefused: (reason: ErrorBody['reason']) => void,
  ) {
    const { queries } = this;
    const { outbox, confirmed } = work;
    ({ outbox: this.outbox, drafts: this.drafts, messageDrafts: this.messageDrafts } = work);
    const onForbidden = (): void => void this.rereadMe();
    const api = (this.api = new SignedInApi(accessToken, {
      ...device,
      onRefreshRefused,
      onForbidden,
    }));
    const { userId } = api;
    this.me = new QueryObserver<Me>(queries, {
      queryKey: ME_KEY,
      queryFn: () => api.call('getMe', {}),
      staleTime: 0,
      meta: { topic: 'members' },
    });
    const cache = (this.cache = new DiskCache(
      device.storage,
      `cache:${userId}:`,
      (key) => keepPriority(key, this.memberships ?? [], device.now()),
      () => outbox.bytes + confirmed.bytes,
    ));
    const store = (this.store = new RecordStore((studentId, record) => {
      if (confirmed.compareRecord(studentId, record)) void reread(queries, TOPICS);
    }));
    const records = (this.records = new RecordBook(store, outbox, () => ({
      id: userId,
      displayName: this.me.getCurrentResult().data?.displayName ?? '',
    })));
    this.editor = new RecordEditor({ ...device, userId, records, known: store.known, work });
    this.sync = new RecordSync({
      ...{ api, store, cache, work, now: device.now, isOpen: this.isOpen },
      firstPoll: () => this.poller.firstPoll,
      checkMemberships: () => this.me.refetch({ throwOnError: true }),
      onErased: (studentIds) => this.forgetStudents(studentIds),
      onOutdated: (classIds) => void rereadClasses(this, ['rosters'], classIds),
    });
    this.sender = new Sender(outbox, this.sync.deliver, device.schedule);
    this.poller = new ChangePoller({
      ...{ ...device, queries, sync: this.sync },
      onAnswer: (changes) => this.follow(changes),
    });
  }

  /** Reads the cache from the phone's disk. It waits for no network. */
  async open(): Promise<void> {
    const { cache, queries } = this;
    await succeeds(wipeCaches(this.device.storage, this.api.userId));
    for (const answer of await cache.open()) {
      const me =
        answer.queryKey[0] === ME_KEY[0] && endpoints.getMe.reply.safeParse(answer.data).data;
      if (me) queries.setQueryData(ME_KEY, me, { updatedAt: 1 });
      else if (!this.store.load(answer)) void cache.forget((key) => key === answer.queryKey);
    }
    this.poller.start();
    this.stops.push(
      this.outbox.subscribe(cache.makeRoom),
      this.work.versions.subscribe(
        ({ answers }) => answers,
        () => this.messageDrafts.fillNames(() => this.store.rosters.all()),
      ),
      this.me.subscribe(() => this.followMemberships()),
      queries.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'success') return;
        if (event.query.queryKey[0] === ME_KEY[0])
          cache.keep({ queryKey: ME_KEY, data: event.action.data });
      }),
    );
    this.followMemberships();
  }

  async rereadMe(): Promise<void> {
    await this.me.refetch();
  }

  /** Shows a change to `me` without waiting to read it again. */
  async amendMe(change: (me: Me) => Partial<Me>): Promise<void> {
    // A read that began before the change would put the old values back.
    await this.queries.cancelQueries({ queryKey: ME_KEY });
    this.queries.setQueryData<Me>(ME_KEY, (me) => me && { ...me, ...change(me) });
  }

  showMembership(membership: Membership): Promise<void> {
    return this.amendMe((me) => ({
      memberships: [...new Map([...me.memberships, membership].map((it) => [it.id, it])).values()],
    }));
  }

  /** For when the app comes to the front, or finds the server again. */
  catchUp(): void {
    this.sender.hurry();
    void this.poller.poll();
  }

  /** For when the app leaves the front, after which its timers may not run. */
  sendNow(): void {
    void this.drafts.queueAll();
    this.sender.hurry();
  }

  /** Follows what another tab has done to the disk. */
  followOtherTab(key: string, text: string | null): void {
    const value = this.cache.followOtherTab(key, text);
    if (!value || !this.isOpen(parseKey(value.queryKey).departmentId)) return;
    // It yields to anything that this tab has heard itself, unless its revision is newer.
    this.store.load({ ...value, askedAt: 0, heardAt: this.store.known.moment(value.heardAt) });
    announce(this.work.versions, 'answers');
  }

  /** For when she has left it herself. Being removed keeps her unsent work. */
  async forgetDepartment(departmentId: string): Promise<void> {
    await this.amendMe((me) => ({
      memberships: me.memberships.filter((held) => held.departmentId !== departmentId),
    }));
    this.followMemberships();
    await Promise.all([
      succeeds(this.work.discard(inDepartment(departmentId))),
      this.cache.settled,
    ]);
  }

  async forgetStudents(studentIds: string[]): Promise<void> {
    if (studentIds.length === 0) return;
    const ids = new Set(studentIds);
    const isErased = (key: QueryKey): boolean => key.some((part) => ids.has(String(part)));
    const isCached = studentIds.some((id) => this.store.known.has(id));
    this.store.forgetStudents(ids);
    announce(this.work.versions, 'answers');
    void this.queries.resetQueries({ predicate: ({ queryKey }) => isErased(queryKey) });
    const namesOne = ({ state }: Query): boolean => {
      const text = JSON.stringify(state.data ?? null);
      return studentIds.some((id) => text.includes(id));
    };
    // The lists on screen are read again by their topics.
    this.queries.removeQueries({ type: 'inactive', predicate: namesOne });

    const discarded = succeeds(this.work.discard(({ studentId }) => ids.has(studentId)));
    await Promise.all([discarded, this.cache.forget(isErased)]);
    if (!isCached) return;
    await this.cache.scrub((value) =>
      Array.isArray(value) ? value.filter((item) => !ids.has(item?.id)) : value,
    );
  }

  /** Wipes the cache. Unsent writes stay, unseen, for this user's next sign-in. */
  async close(): Promise<void> {
    this.api.end();
    for (const part of [this.sender, this.poller]) part.stop();
    for (const stop of this.stops) stop();
    this.me.destroy();
    this.memberships = [];
    this.outbox.setDepartments([]);
    this.store.forgetDepartments(() => true);
    const wiped = this.cache.forget(() => true);
    await Promise.all([wiped, this.outbox.storeWhatFailed(), this.drafts.queueAll()]);
    this.queries.clear();
  }

  private readonly isOpen = (departmentId: string): boolean =>
    this.memberships?.some((held) => held.departmentId === departmentId) ?? false;

  private follow({ stale, erasedStudentIds }: Changes): void {
    if (this.memberships) this.work.confirmed.expire(this.device.now(), this.isOpen);
    void this.forgetStudents(erasedStudentIds);
    if (stale.includes('briefings')) void this.messageDrafts.dropArrived(this.api);
    this.sender.hurry();
  }

  private followMemberships(): void {
    const open = this.queries.getQueryData<Me>(ME_KEY)?.memberships.filter(isOpenTo);
    if (!open) return;
    const before = this.memberships;
    this.memberships = open;
    const isLost = (departmentId: string): boolean => !!departmentId && !this.isOpen(departmentId);
    const isLostKey = (key: QueryKey): boolean => isLost(parseKey(key).departmentId);
    void this.cache.forget(isLostKey);
    this.outbox.setDepartments(open.map(({ departmentId }) => departmentId));
    // What was answered about a department before we knew it to be hers has been dropped.
    const isNew = ({ departmentId }: Membership): boolean =>
      !before?.some((held) => held.departmentId === departmentId);
    if (open.some(isNew)) void reread(this.queries, ['rosters', 'records']);
    // At launch, the disk may still hold a department whose wiping was cut short.
    if (before && !before.some(({ departmentId }) => isLost(departmentId))) return;
    this.store.forgetDepartments(isLost);
    this.messageDrafts.forgetNames(isLost);
    announce(this.work.versions, 'answers');
    // Resetting, unlike removing, also empties the screens that show these queries.
    void this.queries.resetQueries({ predicate: ({ queryKey }) => isLostKey(queryKey) });
  }
}
