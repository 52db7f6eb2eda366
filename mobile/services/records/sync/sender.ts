import { LIMITS } from '@ministry-records/core';
import { ApiError, failureCode, isRefusal, type FailureCode } from '@/services/api/api-error';
import { announce } from '@/services/session/versions';
import type { Outbox } from '../write/outbox';
import type { OutboxEntry } from '../write/write-queue';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;
// A character takes at most six bytes in JSON. Staying far under the limit spares a weak signal.
const MOST_CHARACTERS = LIMITS.recordBatchBytes / 12;

/** Runs `task` after a pause, and returns a way to cancel it. */
export type Schedule = (task: () => void, pauseMs: number) => () => void;

/** Takes each write of a batch out of the queue, as confirmed or as refused, or else rejects. */
export type Deliver = (batch: OutboxEntry[]) => Promise<void>;

/** Carries the outbox to the server, one batch at a time, and never gives up on a write. */
export class Sender {
  /** Why the first writes in line have not gone through, while that lasts. */
  trouble: FailureCode | undefined;
  private sending = false;
  private stopped = false;
  private pauseMs = FIRST_PAUSE_MS;
  private mostWrites: number = LIMITS.writesPerBatch;
  private cancelPause: (() => void) | undefined;
  private readonly stopWatching: () => void;

  constructor(
    private readonly outbox: Outbox,
    private readonly deliver: Deliver,
    private readonly schedule: Schedule,
  ) {
    this.stopWatching = outbox.subscribe(() => void this.sendAll());
  }

  /** Cuts a pause short, and takes over the writes of other tabs, which may have been closed. */
  readonly hurry = (): void => {
    this.endPause();
    for (const entry of this.outbox.waiting.inOrder()) {
      if (entry.origin === 'otherTab') entry.origin = 'disk';
    }
    void this.outbox.storeWhatFailed();
    void this.sendAll();
  };

  /** Resolves once nothing is left to send, and rejects as soon as something cannot be. */
  sendEverything(): Promise<void> {
    return new Promise((resolve, reject) => {
      const check = (): void => {
        if (this.trouble) reject(new ApiError(this.trouble));
        else if (this.outbox.sendable().next().done) resolve();
        else return;
        stop();
      };
      this.setTrouble(undefined);
      const stop = this.outbox.versions.subscribe(check);
      this.hurry();
      check();
    });
  }

  stop(): void {
    this.stopped = true;
    this.stopWatching();
    this.endPause();
  }

  private endPause(): void {
    this.cancelPause?.();
    this.cancelPause = undefined;
  }

  private nextBatch(): OutboxEntry[] | undefined {
    if (this.stopped || this.cancelPause) return undefined;
    const batch: OutboxEntry[] = [];
    let characters = 0;
    for (const entry of this.outbox.sendable()) {
      characters += entry.write.value.length;
      if (batch.length >= (characters > MOST_CHARACTERS ? 1 : this.mostWrites)) break;
      if (entry.disk === 'writing') return undefined;
      batch.push(entry);
    }
    return batch.every(({ origin }) => origin === 'otherTab') ? undefined : batch;
  }

  private async sendAll(): Promise<void> {
    if (this.sending) return;
    this.sending = true;
    for (let batch = this.nextBatch(); batch; batch = this.nextBatch()) await this.send(batch);
    this.sending = false;
    if (this.outbox.waiting.size === 0) this.mostWrites = LIMITS.writesPerBatch;
    // The writes that were in trouble may have been held or discarded since.
    if (!this.cancelPause) this.setTrouble(undefined);
  }

  private async send(batch: OutboxEntry[]): Promise<void> {
    try {
      await this.deliver(batch);
    } catch (error) {
      const code = failureCode(error);
      // A weak signal may carry less, and one bad write must not take the others with it.
      if (code === 'timeout' || isRefusal(error)) this.mostWrites = Math.ceil(batch.length / 2);
      if (!isRefusal(error)) return this.pause(code);
      if (batch[0] && batch.length === 1) await this.outbox.refuse(batch[0], code);
    }
    this.pauseMs = FIRST_PAUSE_MS;
    this.setTrouble(undefined);
  }

  private pause(trouble: FailureCode): void {
    if (this.stopped) return;
    this.cancelPause = this.schedule(this.hurry, this.pauseMs);
    this.pauseMs = Math.min(this.pauseMs * 2, LONGEST_PAUSE_MS);
    this.setTrouble(trouble);
  }

  private setTrouble(trouble: FailureCode | undefined): void {
    if (trouble === this.trouble) return;
    this.trouble = trouble;
    announce(this.outbox.versions, 'sender');
  }
}
