import { once } from 'node:events';
import { buildDist } from './dist';
import { startNode } from './processes';

const demo = startNode([await buildDist(), 'demo', ...process.argv.slice(2)]);
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => demo.kill(signal));
const [code] = await once(demo, 'exit');
process.exitCode = code ?? 1;
