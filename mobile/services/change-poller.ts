import { TOPICS, type Changes, type Topic } from '@ministry-records/core';
import type { Query, QueryClient } from '@tanstack/react-query';
import { isRefusal } from './api/api-error';
import { Observable } from './observable';
import type { Schedule } from './records/courier';
import { succeeds } from './storage';

const ASK_EVERY_MS = 10_000;

/** Rereads the queries on screen that have one of the topics, and the others when next shown. */
export async function reread(queries: QueryClient, topics: readonly Topic[]): Promise<void> {
  const predicate = ({ meta }: Query): boolean => topics.includes(meta?.topic as Topic);
  // An answer already on its way may be from before the change.
  const underWay = queries.getQueryCache().findAll({ predicate, fetchStatus: 'fetching' });
  await queries.invalidateQueries({ predicate }, { cancelRefetch: false });
  await Promise.all(underWay.map((query) => succeeds(query.promise ?? Promise.resolve())));
  if (underWay.length === 0) return;
  await queries.invalidateQueries({ predicate: (query) => underWay.includes(query) });
}

interface PollerOptions {
  queries: QueryClient;
  schedule: Schedule;
  canAsk: () => boolean;
  read: (cursor: string | undefined) => Promise<Changes>;
  onAnswer: (changes: Changes) => void;
}

/** Asks the server what has changed, and announces each answer. */
export class ChangePoller extends Observable {
  /** Reads of records wait for this at launch, so that no change falls between them and the cursor. */
  firstPoll: Promise<void> | undefined;
  private isLaunching = true;
  private last: Changes | undefined;
  private asking: Promise<unknown> | undefined;
  private cancelPause: (() => void) | undefined;
  private stopped = false;

  constructor(private readonly options: PollerOptions) {
    super();
  }

  start(): void {
    this.firstPoll = this.poll().then(() => void (this.isLaunching = false));
  }

  /** Asks now if it can, and again after each pause. */
  readonly poll = async (): Promise<void> => {
    const { schedule, canAsk } = this.options;
    this.cancelPause?.();
    if (this.stopped) return;
    this.cancelPause = schedule(this.poll, ASK_EVERY_MS);
    if (canAsk())
      await (this.asking ??= succeeds(this.ask()).then(() => (this.asking = undefined)));
  };

  stop(): void {
    this.stopped = true;
    this.cancelPause?.();
  }

  private async ask(): Promise<void> {
    const { queries, read, onAnswer } = this.options;
    const before = this.last;
    const changes = (this.last = await read(before?.cursor));
    const isAll = changes.databaseId !== before?.databaseId || changes.stale.includes('records');
    onAnswer(changes);
    // Records that are under way at launch have waited for this answer, and need not be asked twice.
    if (this.isLaunching) void reread(queries, ['members', 'briefings']);
    else void reread(queries, isAll ? TOPICS : changes.stale);

    const hasFailed = ({ meta, state }: Query): boolean =>
      !!meta?.topic && state.status === 'error' && !isRefusal(state.error);
    void queries.refetchQueries({ predicate: hasFailed, type: 'active' }, { cancelRefetch: false });
    this.announce();
  }
}
