import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { apiAt } from './http';

export type Variables = Record<string, string>;

// The developer's own settings must never reach a command under test.
const NO_SETTINGS = {
  HOST: '',
  PORT: '0',
  BACKUP_DIR: '',
  DATABASE_URL: '',
  SECRET: '',
  TRUST_PROXY: '',
};

/** The built command, run as an operator would run it. */
export class Installation {
  private readonly running = new Set<() => Promise<unknown>>();

  constructor(
    private readonly script: string,
    readonly variables: Variables & { DATA_DIR: string },
  ) {}

  private spawn(args: string[], variables: Variables) {
    const env = { ...process.env, ...NO_SETTINGS, ...this.variables, ...variables };
    const child = spawn(process.execPath, [this.script, ...args], { env });
    const printed = { stdout: '', stderr: '' };
    for (const stream of ['stdout', 'stderr'] as const) {
      child[stream].setEncoding('utf8').on('data', (text) => (printed[stream] += text));
    }
    const ended = once(child, 'close').then(([code]) => ({ code: code as number, ...printed }));
    const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
      child.kill(signal);
      return ended;
    };
    this.running.add(() => stop('SIGKILL'));
    return { child, printed, ended, stop };
  }

  run(args: string[], variables: Variables = {}) {
    return this.spawn(args, variables).ended;
  }

  async json(...args: string[]) {
    const { code, stdout, stderr } = await this.run([...args, '--json']);
    if (code !== 0) throw new Error(stderr);
    return JSON.parse(stdout);
  }

  async start(args = ['serve'], variables: Variables = {}, onSpawn?: (pid?: number) => unknown) {
    const { child, printed, ended, stop } = this.spawn(args, variables);
    onSpawn?.(child.pid);
    await Promise.race([once(child.stdout, 'data'), ended]);
    const url = /http:\/\/[\d.:]+/.exec(printed.stdout)?.[0];
    if (url === undefined) throw new Error(printed.stderr);
    return { url, pid: child.pid as number, printed, ended, stop, api: apiAt(url) };
  }

  /** Starts a command without waiting for it. */
  launch(args: string[], variables: Variables = {}) {
    return this.spawn(args, variables);
  }

  async killAll() {
    await Promise.all([...this.running].map((kill) => kill()));
  }
}

export type Started = Awaited<ReturnType<Installation['start']>>;
