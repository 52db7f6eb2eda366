import { seedDemo } from '../../backend/src/cli/demo-data';
import { openEmbedded } from '../../backend/test/embedded';
import { launchServer } from './server';

// The demo church on a real server, for jest, which forks this file and is sent the address.
const db = await openEmbedded({});
const server = await launchServer(db);
await seedDemo(server.context());
process.send(server.url);
process.once('disconnect', () => server.stop().then(db.close));
