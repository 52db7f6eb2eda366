import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { finishPage } from './finish-page';
import { exportApp, filesIn, MOBILE, packageFolder, ROOT } from './processes';

const COMPRESSIBLE = /\.(js|css|svg|json|ico)$/;
const NOT_SOURCES = ['node_modules', '.expo', 'test', 'dist', 'android', 'ios', 'expo-env.d.ts'];

function fingerprintOfSources(): string {
  const hash = createHash('sha256');
  for (const file of [
    ...filesIn(MOBILE, NOT_SOURCES),
    ...filesIn(path.join(ROOT, 'core/src')),
    path.join(ROOT, 'package-lock.json'),
    path.join(ROOT, 'scripts/export-web.ts'),
    path.join(ROOT, 'scripts/finish-page.ts'),
  ]) {
    hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

async function precompress(file: string): Promise<void> {
  const contents = fs.readFileSync(file);
  const [gzip, brotli] = await Promise.all([
    promisify(zlib.gzip)(contents, { level: 9 }),
    promisify(zlib.brotliCompress)(contents, {
      params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 11 },
    }),
  ]);
  fs.writeFileSync(`${file}.gz`, gzip);
  fs.writeFileSync(`${file}.br`, brotli);
}

/** Exports the web app into `dist`, unless the one there was made from the same sources. */
export async function exportWeb(dist: string): Promise<void> {
  const web = path.join(dist, 'web');
  const stamp = path.join(dist, 'web.sha256');
  const fingerprint = fingerprintOfSources();
  const isBuilt = fs.existsSync(stamp) && fs.existsSync(path.join(web, 'index.html'));
  if (isBuilt && fs.readFileSync(stamp, 'utf8') === fingerprint) return;

  console.log('Building the web app. This takes about a minute.');
  fs.rmSync(stamp, { force: true });
  await exportApp(web, '--platform', 'web');
  fs.copyFileSync(
    path.join(packageFolder('pretendard'), 'dist/LICENSE.txt'),
    path.join(web, 'Pretendard-OFL.txt'),
  );
  await finishPage(web, fingerprint);
  await Promise.all(
    filesIn(web)
      .filter((file) => COMPRESSIBLE.test(file))
      .map(precompress),
  );
  fs.writeFileSync(stamp, fingerprint);
}
