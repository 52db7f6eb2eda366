import { TOPICS, type Changes } from '@ministry-records/core';
import type { Query, QueryClient } from '@tanstack/react-query';
import { isRefusal } from '@/services/api/api-error';
import { succeeds } from '@/services/session/storage';
import type { RecordSync } from './record-sync';
import { reread, rereadClasses } from './reread';
import type { Schedule } from './sender';

const ASK_EVERY_MS = 10_000;

interface PollerOptions {
  queries: QueryClient;
  schedule: Schedule;
  canAsk: () => boolean;
  sync: RecordSync;
  onAnswer: (changes: Changes) => void;
}

/** Asks the server what has changed, and rereads what that has made stale. */
export class ChangePoller {
  /** Reads of records wait for this at launch, so that no change falls between them and the cursor. */
  firstPoll: Promise<void> | undefined;
  private isLaunching = true;
  private last: Changes | undefined;
  private asking: Promise<unknown> | undefined;
  private cancelPause: (() => void) | undefined;
  private stopped = false;

  constructor(private readonly options: PollerOptions) {}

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

  /** For after a change of our own, which an answer on its way may not know of. */
  async pollAfresh(): Promise<void> {
    await this.asking;
    await this.poll();
  }

  stop(): void {
    this.stopped = true;
    this.cancelPause?.();
  }

  private async ask(): Promise<void> {
    const { queries, sync, onAnswer } = this.options;
    const before = this.last;
    const changes = (this.last = await sync.readChanges(before?.cursor));
    const isAll = changes.databaseId !== before?.databaseId || changes.stale.includes('records');
    onAnswer(changes);
    // Records that are under way at launch have waited for this answer, and need not be asked twice.
    if (this.isLaunching) void reread(queries, ['members', 'briefings']);
    else if (isAll || !changes.staleClassIds) void reread(queries, isAll ? TOPICS : changes.stale);
    else void rereadClasses(this.options, changes.stale, changes.staleClassIds);

    const hasFailed = ({ meta, state }: Query): boolean =>
      !!meta?.topic && state.status === 'error' && !isRefusal(state.error);
    void queries.refetchQueries({ predicate: hasFailed, type: 'active' }, { cancelRefetch: false });
  }
}
