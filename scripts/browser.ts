import fs from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { runNode, toolOf } from './processes';

// The headless shell opens a page in far less time than the whole browser.
const COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'google-chrome',
  'google-chrome-stable',
  'chromium-browser',
];

const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
  'C:\\Program Files (x86)\\Microsoft\\Edge\\Application\\msedge.exe',
];

/** The path of a Chromium to drive. If the machine has none, Playwright's is installed. */
export async function findBrowser(): Promise<string> {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const onPath = COMMANDS.flatMap((name) =>
    (process.env.PATH ?? '').split(path.delimiter).map((folder) => path.join(folder, name)),
  );
  const found = [...onPath, ...USUAL_PLACES].find((file) => fs.existsSync(file));
  if (found) return found;
  await runNode([toolOf('@playwright/test', 'playwright'), 'install', 'chromium', '--no-shell']);
  return chromium.executablePath();
}
