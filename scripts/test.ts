import os from 'node:os';
import { findBrowser } from './browser';
import { checkPhoneBundles, checkWebSize, checkWebSyntax } from './budgets';
import { buildDist } from './dist';
import { EXPO_OPTIONS, MOBILE, runNode, toolOf } from './processes';

// The longest come first, so that they end together.
const CHECKS: Record<string, () => Promise<unknown>> = {
  // One after the other, because NativeWind's exports write to the same files.
  build: () => buildDist().then(checkWebSize).then(checkWebSyntax).then(checkPhoneBundles),
  jest: () => runNode([toolOf('jest')], { cwd: MOBILE }),
  lint: () => runNode([toolOf('eslint'), '.', '--max-warnings', '0']),
  types: async () => {
    // This writes the types of the app's routes, which Expo otherwise does only while it serves.
    await runNode([toolOf('expo'), 'customize', 'tsconfig.json'], EXPO_OPTIONS);
    for (const project of ['core', 'backend', 'mobile', '.']) {
      await runNode([toolOf('typescript', 'tsc'), '--project', project]);
    }
  },
  format: () => runNode([toolOf('prettier'), '--check', '.']),
  vitest: () => runNode([toolOf('vitest'), 'run']),
  browser: async () => {
    await buildDist();
    await runNode([toolOf('@playwright/test', 'playwright'), 'test', '-c', 'e2e'], {
      env: { CHROMIUM_PATH: await findBrowser() },
    });
  },
};

const asked = process.argv.slice(2);
if (!asked.every((name) => name in CHECKS)) {
  console.error(`Usage: npm test -- [${Object.keys(CHECKS).join('] [')}]`);
  process.exit(2);
}

const summary: string[] = [];

async function runInTurn(checks: [string, () => Promise<unknown>][]): Promise<void> {
  for (let next = checks.shift(); next; next = checks.shift()) {
    const [name, check] = next;
    const start = performance.now();
    const outcome = await check().then(
      () => 'passed',
      (error: Error) => {
        console.error(`${name}: ${error.message}`);
        process.exitCode = 1;
        return 'FAILED';
      },
    );
    const seconds = Math.round((performance.now() - start) / 1000);
    summary.push(`${name.padEnd(8)} ${outcome} in ${seconds} s`);
    if (name === 'vitest' && !process.env.TEST_DATABASE_URL) {
      summary.push('         Skipped the PostgreSQL engine. Set TEST_DATABASE_URL to include it.');
    }
  }
}

const chosen = Object.entries(CHECKS).filter(([name]) => !asked.length || asked.includes(name));
// Most checks keep one core busy, so they run side by side. Browser tests race real timers.
const sharing = chosen.filter(([name]) => name !== 'browser');
await Promise.all(Array.from({ length: os.availableParallelism() }, () => runInTurn(sharing)));
await runInTurn(chosen.filter(([name]) => name === 'browser'));
console.log(`\n${summary.join('\n')}`);
