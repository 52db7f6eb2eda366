import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('mobile/', import.meta.url)) } },
  test: {
    include: ['{core/test,backend/test,mobile/test/unit,e2e/simulation}/**/*.test.ts'],
    globalSetup: 'backend/test/set-up.ts',
    // The default leaves one core idle, which is half of a small machine.
    maxWorkers: '100%',
    // Files in one worker then share their databases and PGlite's compiled code.
    isolate: false,
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
});
