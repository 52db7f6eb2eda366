import fs from 'node:fs';
import path from 'node:path';
import { build, type Plugin } from 'esbuild';
import manifest from '../package.json';
import { emptyDatabase } from './empty-database';
import { ROOT } from './processes';

// The CommonJS packages in the bundle need `require` for Node's own modules.
const BANNER = `import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

const LEAVE_MAIN_OUT: Plugin = {
  name: 'leave-main-out',
  setup: (bundler) =>
    bundler.onResolve({ filter: /^\.\/main$/ }, () => ({ path: './main.mjs', external: true })),
};

/** The licences of the bundled packages, which ask to travel with their code. */
function noticesFor(inputs: string[]): string {
  const folders = inputs.flatMap(
    (file) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(file)?.[0] ?? [],
  );
  return [...new Set(folders)]
    .sort()
    .map((folder) => {
      const read = (name: string): string => fs.readFileSync(path.join(ROOT, folder, name), 'utf8');
      const { name, version, license } = JSON.parse(read('package.json')) as Record<string, string>;
      const texts = fs
        .readdirSync(path.join(ROOT, folder))
        .filter((file) => /^licen[cs]e/i.test(file));
      return [`== ${name} ${version} (${license})`, ...texts.map(read)].join('\n\n');
    })
    .join('\n\n');
}

/** Writes the command and its SQL into a folder, and gives the command's path. */
export async function bundleServer(dist: string): Promise<string> {
  const outfile = path.join(dist, 'bin/ministry-records.js');
  const common = { absWorkingDir: ROOT, bundle: true, platform: 'node', target: 'node20' } as const;
  fs.rmSync(path.dirname(outfile), { recursive: true, force: true });
  await build({
    ...common,
    entryPoints: ['backend/src/cli/launch.ts'],
    outfile,
    plugins: [LEAVE_MAIN_OUT],
    banner: { js: '#!/usr/bin/env node' },
  });
  const { metafile } = await build({
    ...common,
    entryPoints: ['backend/src/cli/main.ts', 'backend/src/db/engines/database-thread.ts'],
    outdir: path.join(dist, 'bin'),
    entryNames: '[name]',
    outExtension: { '.js': '.mjs' },
    // Else the main thread would load PGlite too, which it needs only when run from its sources.
    splitting: true,
    format: 'esm',
    external: Object.keys(manifest.dependencies),
    banner: { js: BANNER },
    // V8 keeps the source in memory. Names stay, for the stack traces in the log.
    minifyWhitespace: true,
    lineLimit: 200,
    legalComments: 'none',
    metafile: true,
  });
  fs.copyFileSync(await emptyDatabase(), path.join(dist, 'bin/empty-database.tgz'));
  // The launcher is CommonJS wherever the folder is put.
  fs.writeFileSync(path.join(dist, 'bin/package.json'), '{ "type": "commonjs" }\n');
  fs.chmodSync(outfile, 0o755);
  fs.writeFileSync(path.join(dist, 'NOTICES.txt'), noticesFor(Object.keys(metafile.inputs)));
  for (const folder of ['migrations', 'sql']) {
    fs.rmSync(path.join(dist, folder), { recursive: true, force: true });
    fs.cpSync(path.join(ROOT, 'backend', folder), path.join(dist, folder), {
      recursive: true,
    });
  }
  return outfile;
}
