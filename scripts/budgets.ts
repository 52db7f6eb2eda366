import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { transform } from 'esbuild';
import { DIST } from './dist';
import { exportApp, filesIn } from './processes';

const WEB_KILOBYTES = 600;
const PHONE_KILOBYTES = 7500;

function holdToBudget(what: string, files: string[], budget: number): void {
  if (files.length === 0) throw new Error(`${what}: no file was found.`);
  const size = Math.ceil(files.reduce((bytes, file) => bytes + fs.statSync(file).size, 0) / 1000);
  console.log(`${what}: ${size} KB of at most ${budget} KB`);
  if (size > budget) throw new Error(`${what} is over its budget.`);
}

export function checkWebSize(): void {
  const files = filesIn(path.join(DIST, 'web')).filter((file) => /\.(js|css)\.br$/.test(file));
  holdToBudget('Script and style, in Brotli', files, WEB_KILOBYTES);
}

/** Syntax that the oldest supported browsers lack. esbuild would rewrite it, so it shows as a change. */
export async function checkWebSyntax(): Promise<void> {
  // Both browsers read these. esbuild rewrites them for rare cases, such as new Unicode scripts.
  const supported = {
    'regexp-unicode-property-escapes': true,
    'function-or-class-property-access': true,
  };
  for (const file of filesIn(path.join(DIST, 'web')).filter((name) => name.endsWith('.js'))) {
    const script = fs.readFileSync(file, 'utf8');
    const [oldest, newest] = await Promise.all(
      [['safari15.4', 'chrome97'], ['esnext']].map((target) =>
        transform(script, { target, supported }),
      ),
    );
    if (oldest?.code !== newest?.code || /\(\?<[=!]/.test(script))
      throw new Error(`${path.basename(file)} would not run in Safari 15.4 or Chrome 97.`);
  }
}

/** These exports also catch imports that only the web accepts. */
export async function checkPhoneBundles(): Promise<void> {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'ministry-phone-'));
  const platforms = ['ios', 'android'];
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  try {
    if (process.platform === 'linux' && process.arch !== 'x64') {
      await exportApp(folder, ...targets, '--no-bytecode');
      console.log("Skipped the bytecode budget: Hermes's compiler does not run on Arm Linux.");
      return;
    }
    await exportApp(folder, ...targets);
    for (const platform of platforms) {
      const bundles = filesIn(path.join(folder, '_expo/static/js', platform));
      holdToBudget(`Bytecode for ${platform}`, bundles, PHONE_KILOBYTES);
    }
  } finally {
    fs.rmSync(folder, { recursive: true, force: true });
  }
}
