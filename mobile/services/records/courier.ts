import type { WeekRecord } from '@ministry-records/core';
import { failureCode, isRefusal, type FailureCode } from '../api/api-error';
import { Observable } from '../observable';
import type { Outbox, OutboxEntry } from './outbox';
import type { RecordWrite } from './record-write';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;

/** Runs `task` after a pause, and returns a way to cancel it. */
export type Schedule = (task: () => void, pauseMs: number) => () => void;

interface CourierOptions {
  outbox: Outbox;
  send: (write: RecordWrite) => Promise<WeekRecord>;
  /** Awaited before the write leaves the outbox, so that it is always in one place or the other. */
  onConfirmed: (record: WeekRecord) => Promise<void>;
  schedule: Schedule;
}

/** Carries the outbox to the server, one write at a time, and never gives up on one. */
export class Courier extends Observable {
  /** Why the first write in line has not gone through, while that lasts. */
  trouble: FailureCode | undefined;
  private sending = false;
  private stopped = false;
  private pauseMs = FIRST_PAUSE_MS;
  private cancelPause: (() => void) | undefined;

  constructor(private readonly options: CourierOptions) {
    super();
    options.outbox.subscribe(() => void this.sendAll());
  }

  /** Cuts a pause short, when there is reason to think that the server is back. */
  readonly hurry = (): void => {
    this.endPause();
    void this.options.outbox.storeWhatFailed();
    void this.sendAll();
  };

  stop(): void {
    this.stopped = true;
    this.endPause();
  }

  private endPause(): void {
    this.cancelPause?.();
    this.cancelPause = undefined;
  }

  private nextEntry(): OutboxEntry | undefined {
    if (this.stopped || this.cancelPause) return undefined;
    return this.options.outbox.takeNext();
  }

  private async sendAll(): Promise<void> {
    if (this.sending) return;
    this.sending = true;
    for (let entry = this.nextEntry(); entry; entry = this.nextEntry()) await this.deliver(entry);
    this.sending = false;
    // The write that was in trouble may have been held or discarded since.
    if (!this.cancelPause) this.setTrouble(undefined);
  }

  private async deliver(entry: OutboxEntry): Promise<void> {
    const { outbox, send, onConfirmed } = this.options;
    try {
      await onConfirmed(await send(entry.write));
      await outbox.remove(entry);
    } catch (error) {
      if (!isRefusal(error)) return this.pause(failureCode(error));
      await outbox.refuse(entry, error.code);
    }
    this.pauseMs = FIRST_PAUSE_MS;
    this.setTrouble(undefined);
  }

  private pause(trouble: FailureCode): void {
    if (this.stopped) return;
    this.cancelPause = this.options.schedule(this.hurry, this.pauseMs);
    this.pauseMs = Math.min(this.pauseMs * 2, LONGEST_PAUSE_MS);
    this.setTrouble(trouble);
  }

  private setTrouble(trouble: FailureCode | undefined): void {
    if (trouble === this.trouble) return;
    this.trouble = trouble;
    this.announce();
  }
}
