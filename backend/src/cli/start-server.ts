import type { AddressInfo, Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { sendDueReminders } from '../jobs/reminders';
import { scheduleJobs, type Job } from '../jobs/schedule';
import { buildApi, type ApiOptions } from '../routes/api';
import { serveWeb } from '../routes/web';
import { pruneChanges } from '../services/changes';
import { pruneCautiously } from '../services/upkeep';
import { plainMessage } from './plain-message';

export interface ServerOptions extends Context, ApiOptions {
  host: string;
  /** 0 takes any free port. */
  port: number;
  webRoot: string;
  extraJobs?: Job[];
}

export interface RunningServer {
  url: string;
  /** Finishes the requests in flight. The database stays open for its owner to close. */
  close(): Promise<void>;
}

const DRAIN_LIMIT_MS = 20_000;

/** Gives the function that closes the server once its requests have been answered. */
function prepareToDrain(app: FastifyInstance): () => Promise<void> {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => {
    sockets.add(socket.on('close', () => sockets.delete(socket)));
  });
  // Browsers keep used connections alive and open spare ones. Either would hold the server open.
  const closeUnused = (): void => {
    app.server.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  };
  return async () => {
    const sweep = setInterval(closeUnused, 50);
    const limit = setTimeout(() => app.server.closeAllConnections(), DRAIN_LIMIT_MS);
    await app.close();
    clearInterval(sweep);
    clearTimeout(limit);
  };
}

function urlOf({ address, family, port }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::') return `http://127.0.0.1:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { db, clock, secret, hasPhoneApp, host, port, webRoot, extraJobs = [] } = options;
  const context = { db, clock, secret, hasPhoneApp };
  const app = await buildApi(context, options);
  app.log.level = 'warn';
  await app.register(serveWeb, { root: webRoot });
  const drain = prepareToDrain(app);
  await app.listen({ host, port });

  const stopJobs = scheduleJobs(
    [
      { name: 'reminders', when: '* * * * *', run: () => sendDueReminders(context) },
      { name: 'pruning', when: '17 * * * *', run: () => pruneCautiously(context) },
      { name: 'change log', when: '47 * * * *', run: () => pruneChanges(context) },
      ...extraJobs,
    ],
    (job, error) => app.log.error({ job: job.name, reason: plainMessage(error) }, 'job failed'),
  );

  return {
    url: urlOf(app.server.address() as AddressInfo),
    close: async () => {
      await Promise.all([stopJobs(), drain()]);
    },
  };
}
