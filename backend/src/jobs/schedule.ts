import { Cron } from 'croner';

export interface Job {
  name: string;
  /** A cron pattern. */
  when: string;
  run(): Promise<unknown>;
}

export interface Schedule {
  /** Resolves once the jobs that are running have finished. */
  stop(): Promise<void>;
}

/** Runs each job now, in case its time passed while no server ran, and then on its schedule. */
export function scheduleJobs(jobs: Job[], onFailure: (job: Job, error: unknown) => void): Schedule {
  const running = new Map<Job, Promise<unknown>>();
  const start = (job: Job): void => {
    if (running.has(job)) return;
    const run = job.run().catch((error: unknown) => onFailure(job, error));
    running.set(
      job,
      run.finally(() => running.delete(job)),
    );
  };
  const timers = jobs.map((job) => new Cron(job.when, () => start(job)));
  jobs.forEach(start);
  return {
    stop: async () => {
      for (const timer of timers) timer.stop();
      await Promise.all(running.values());
    },
  };
}
