import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('mobile/', import.meta.url)) } },
  test: {
    include: ['{core/test,backend/test,mobile/test/unit,e2e/simulation}/**/*.test.ts'],
    // The default leaves one core idle, which is half of a small machine.
    maxWorkers: '100%',
    // Files in one worker then share PGlite's compiled code and first boot.
    isolate: false,
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
});
