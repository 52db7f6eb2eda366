import { findBrowser } from './browser';
import { checkPhoneBundles, checkWebSize, checkWebSyntax } from './budgets';
import { buildDist } from './dist';
import { EXPO_OPTIONS, MOBILE, runNode, toolOf } from './processes';

const CHECKS: Record<string, () => Promise<unknown>> = {
  lint: () => runNode([toolOf('eslint'), '.', '--max-warnings', '0']),
  format: () => runNode([toolOf('prettier'), '--check', '.']),
  types: async () => {
    // This writes the types of the app's routes, which Expo otherwise does only while it serves.
    await runNode([toolOf('expo'), 'customize', 'tsconfig.json'], EXPO_OPTIONS);
    for (const project of ['core', 'backend', 'mobile', '.']) {
      await runNode([toolOf('typescript', 'tsc'), '--project', project]);
    }
  },
  build: () => buildDist().then(checkWebSize).then(checkWebSyntax),
  bundles: checkPhoneBundles,
  vitest: () => runNode([toolOf('vitest'), 'run']),
  jest: () => runNode([toolOf('jest')], { cwd: MOBILE }),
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
for (const [name, check] of Object.entries(CHECKS)) {
  if (asked.length > 0 && !asked.includes(name)) continue;
  console.log(`\n== ${name}`);
  const start = performance.now();
  const outcome = await check().then(
    () => 'passed',
    (error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
      return 'FAILED';
    },
  );
  summary.push(
    `${name.padEnd(8)} ${outcome} in ${Math.round((performance.now() - start) / 1000)} s`,
  );
  if (name === 'vitest' && !process.env.TEST_DATABASE_URL) {
    summary.push('         Skipped the PostgreSQL engine. Set TEST_DATABASE_URL to include it.');
  }
}
console.log(`\n${summary.join('\n')}`);
