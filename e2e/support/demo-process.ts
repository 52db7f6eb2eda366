import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { seedDemo } from '../../backend/src/cli/demo-data';
import { launchServer } from './server';

// The demo church on a real server, for jest, which forks this file and is sent the address.
const folder = await mkdtemp(join(tmpdir(), 'ministry-native-'));
const server = await launchServer(join(folder, 'data'));
await seedDemo(server.context());
process.send(server.url);

process.once('disconnect', async () => {
  await server.stop();
  await rm(folder, { recursive: true, force: true });
});
