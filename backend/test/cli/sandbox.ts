import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { bundleServer } from '../../../scripts/bundle-server';
import { ROOT } from '../../../scripts/processes';
import { Installation, type Variables } from './command';

/** Builds the server in a temporary folder, which also holds the tests' data. */
export function createSandbox() {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'ministry-test-'));
  let script = '';
  let count = 0;
  beforeAll(async () => {
    fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(root, 'node_modules'), 'junction');
    script = await bundleServer(path.join(root, 'dist'));
  });
  afterAll(() => fs.rmSync(root, { recursive: true, force: true }));

  const newPath = (name: string) => path.join(root, `${name}-${(count += 1)}`);
  return {
    newPath,
    /** With a data folder of its own. Its processes end with the test. */
    install(variables: Variables = {}) {
      const installation = new Installation(script, { DATA_DIR: newPath('data'), ...variables });
      onTestFinished(() => installation.killAll());
      return installation;
    },
  };
}

/** How a command fails: with one plain line. */
export const refusal = (message: RegExp) => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^error: .*${message.source}.*\\n$`)),
});
