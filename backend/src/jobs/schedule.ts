import { Cron } from 'croner';

export interface Job {
  name: string;
  /** A cron pattern. */
  when: string;
  /** The signal tells a long job to give up, because the server is stopping. */
  run(signal: AbortSignal): Promise<unknown>;
}

const PATIENCE_MS = 10_000;

/**
 * Runs each job now, in case its time passed while no server ran, and then on its schedule. Gives a
 * way to stop, which resolves once the jobs that are running have finished or given up.
 */
export function scheduleJobs(
  jobs: Job[],
  onFailure: (job: Job, error: unknown) => void,
): () => Promise<void> {
  const running = new Map<Job, Promise<unknown>>();
  const stopping = new AbortController();
  const start = (job: Job): void => {
    if (running.has(job)) return;
    const run = job.run(stopping.signal).catch((error: unknown) => onFailure(job, error));
    running.set(job, run);
    void run.then(() => running.delete(job));
  };
  const timers = jobs.map((job) => new Cron(job.when, () => start(job)));
  jobs.forEach(start);
  return async () => {
    for (const timer of timers) timer.stop();
    const patience = setTimeout(() => stopping.abort(), PATIENCE_MS);
    await Promise.all(running.values());
    clearTimeout(patience);
  };
}
