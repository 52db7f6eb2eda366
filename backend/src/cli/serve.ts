import type { Writable } from 'node:stream';
import { WEB_ROOT } from '../paths';
import { loadHasher } from '../services/passwords';
import { isDemoFolder } from './data-folder';
import { perform, type Order } from './operations';
import { listenForOperator } from './operator-socket';
import type { Settings } from './settings';
import { startServer } from './start-server';
import { openStore, type Store } from './store';

/** The listeners stay, because npm and the terminal may each pass on the same signal. */
const stopSignal = (): Promise<unknown> =>
  new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

/** Serves until it is told to stop, then finishes its requests and closes the store. */
export async function runServer(
  store: Store,
  settings: Settings,
  announce: (url: string) => void,
): Promise<void> {
  const stopping = stopSignal();
  const opened: { close(): Promise<void> }[] = [store];
  try {
    await loadHasher();
    if (settings.databaseUrl === undefined) {
      const obey = (order: unknown, output: Writable): Promise<void> =>
        perform(store, order as Order, output);
      opened.push(await listenForOperator(settings.dataDir, obey));
    }
    const server = await startServer({
      ...settings,
      ...store.context,
      webRoot: WEB_ROOT,
      logger: { stream: process.stderr },
      extraJobs: store.jobs,
    });
    opened.push(server);
    announce(server.url);
    await stopping;
  } finally {
    for (const part of opened.reverse()) await part.close();
  }
}

export async function serve(settings: Settings, announce: (url: string) => void): Promise<void> {
  if (settings.databaseUrl === undefined && isDemoFolder(settings.dataDir)) {
    throw new Error(
      `${settings.dataDir} holds the demo, whose passwords are public. Set DATA_DIR to another folder.`,
    );
  }
  await runServer(await openStore(settings), settings, announce);
}
