import { buildDist } from './dist';

console.log(`Built ${await buildDist()}`);
