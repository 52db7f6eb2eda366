import type { Me, Membership, WeekRecord } from '@ministry-records/core';
import { QueryClient, QueryObserver, type QueryKey } from '@tanstack/react-query';
import { failureCode } from './api/api-error';
import { SignedInApi, type TokenVault } from './api/signed-in-api';
import type { Transport } from './api/transport';
import { departmentOfKey, ME_KEY, offlineKeys } from './cache/cache-keys';
import { keepPriority } from './cache/keep-priority';
import { indexConfirmed } from './cache/confirmed-index';
import { DiskCache, wipeCaches } from './cache/disk-cache';
import type { MessageDrafts } from './message-drafts';
import { Courier, type Schedule } from './records/courier';
import type { Drafts } from './records/drafts';
import type { Outbox } from './records/outbox';
import { RecordBook } from './records/record-book';
import { toRequest, type RecordWrite } from './records/record-write';
import type { UnsentWork } from './records/unsent-work';
import { succeeds, type Storage } from './storage';

/** What the phone lends an account. Tests hand in one that fails in every way. */
export interface Device {
  storage: Storage;
  vault: TokenVault;
  transport: Transport;
  now: () => number;
  schedule: Schedule;
  newId: () => string;
}

const FRESH_FOR_MS = 15_000;

export const isOpenTo = (membership: Membership): boolean =>
  membership.status === 'active' && !membership.departmentArchived;

/** All that belongs to one signed-in user. The next user gets a new one and shares none of it. */
export class Account {
  readonly api: SignedInApi;
  readonly outbox: Outbox;
  readonly drafts: Drafts;
  readonly messages: MessageDrafts;
  readonly courier: Courier;
  readonly records: RecordBook;
  readonly me: QueryObserver<Me>;
  readonly queries = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: FRESH_FOR_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always' },
    },
  });
  private readonly diskCache: DiskCache;
  private stopMakingRoom: (() => void) | undefined;
  private openDepartmentIds: string[] | undefined;

  constructor(
    accessToken: string,
    private readonly device: Device,
    { outbox, drafts, messages }: UnsentWork,
    onRefreshRefused: () => void,
  ) {
    const { storage, now } = device;
    this.api = new SignedInApi(accessToken, {
      ...device,
      onRefreshRefused,
      onForbidden: () => void this.rereadMe(),
    });
    const { userId } = this.api;
    this.me = new QueryObserver<Me>(this.queries, {
      queryKey: ME_KEY,
      queryFn: () => this.api.call('getMe', {}),
      staleTime: 0,
    });
    this.diskCache = new DiskCache(
      storage,
      userId,
      this.queries,
      () => keepPriority(this.openMemberships() ?? [], now()),
      () => outbox.bytes,
    );
    this.outbox = outbox;
    this.drafts = drafts;
    this.messages = messages;
    this.courier = new Courier({
      outbox: this.outbox,
      send: (write) => this.send(write),
      onConfirmed: (record) => this.records.confirm(record),
      schedule: device.schedule,
    });
    this.records = new RecordBook({
      outbox: this.outbox,
      drafts: this.drafts,
      now,
      confirmed: {
        get: indexConfirmed(this.queries),
        put: (record) => this.keepConfirmed(record),
      },
    });
  }

  /** Reads the cache from the phone's disk. It needs no network. */
  async open(): Promise<void> {
    await succeeds(wipeCaches(this.device.storage, this.api.userId));
    await this.diskCache.open();
    this.stopMakingRoom = this.outbox.subscribe(this.diskCache.makeRoom);
    this.me.subscribe(() => this.followMemberships());
    this.followMemberships();
  }

  async rereadMe(): Promise<void> {
    await this.me.refetch();
  }

  /** Wipes the cache. Unsent writes stay, unseen, for this user's next sign-in. */
  async close(): Promise<void> {
    this.api.end();
    this.courier.stop();
    this.me.destroy();
    this.stopMakingRoom?.();
    this.outbox.setDepartments([]);
    await Promise.all([
      this.diskCache.close(),
      this.outbox.storeWhatFailed(),
      this.drafts.queueAll(),
    ]);
    this.queries.clear();
    await succeeds(wipeCaches(this.device.storage));
  }

  private async send(write: RecordWrite): Promise<WeekRecord> {
    try {
      return await this.api.call('putRecord', toRequest(write));
    } catch (error) {
      // Only the memberships tell a write to hold for a lost department from one refused for good.
      if (failureCode(error) === 'no_access') {
        await this.me.refetch({ cancelRefetch: false, throwOnError: true });
      }
      throw error;
    }
  }

  private async keepConfirmed(record: WeekRecord): Promise<void> {
    const { departmentId, weekKey, studentId } = record;
    if (!this.openDepartmentIds?.includes(departmentId)) return;
    this.queries.setQueryData(offlineKeys.confirmed(departmentId, weekKey, studentId), record);
    await this.diskCache.settled();
  }

  private openMemberships(): Membership[] | undefined {
    return this.queries.getQueryData<Me>(ME_KEY)?.memberships.filter(isOpenTo);
  }

  private followMemberships(): void {
    const open = this.openMemberships()?.map(({ departmentId }) => departmentId);
    if (!open) return;
    const before = this.openDepartmentIds;
    this.openDepartmentIds = open;
    this.outbox.setDepartments(open);

    const isLost = (key: QueryKey): boolean => {
      const departmentId = departmentOfKey(key);
      return departmentId !== undefined && !open.includes(departmentId);
    };
    this.diskCache.forget(isLost);
    // At launch, the disk may still hold a department whose wiping was cut short.
    if (!before || before.some((departmentId) => !open.includes(departmentId))) {
      // Resetting, unlike removing, also empties the screens that show these queries.
      void this.queries.resetQueries({ predicate: ({ queryKey }) => isLost(queryKey) });
    }
  }
}
