import { expect } from '@playwright/test';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

/** Debian's webkit2gtk-driver and xvfb packages. */
export const hasWebKit = !spawnSync('WebKitWebDriver', ['--help']).error;

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A real WebKit on a virtual screen, through WebDriver. Targets are XPaths. */
export async function withWebKit(work) {
  const port = await freePort();
  const driver = spawn('xvfb-run', ['-a', 'WebKitWebDriver', `--port=${port}`], {
    // In a group of its own, so that the screen and the browser end with it.
    detached: true,
    stdio: 'ignore',
    env: { ...process.env, LANG: 'C.UTF-8', WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
  });

  async function send(path, body, method = 'POST') {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, {
      method,
      body: JSON.stringify(body),
    });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${value.error}: ${JSON.stringify(body)} ${value.message}`);
    return value;
  }
  const untilDone = (step) => expect(step).toPass({ timeout: 30_000, intervals: [200] });

  try {
    await untilDone(() => send('/status', undefined, 'GET'));
    const { sessionId } = await send('/session', { capabilities: {} });
    const command = (path, body = {}) => send(`/session/${sessionId}${path}`, body);
    const onElement = (xpath, action, body?) =>
      untilDone(async () => {
        // Screens behind the top one stay in the page, before it.
        const found = await command('/element', { using: 'xpath', value: `(${xpath})[last()]` });
        await command(`/element/${Object.values(found)[0]}/${action}`, body);
      });
    await work({
      goto: (url) => command('/url', { url }),
      evaluate: (run) => command('/execute/sync', { script: `return (${run})()`, args: [] }),
      click: (xpath) => onElement(xpath, 'click'),
      type: (xpath, text) => onElement(xpath, 'value', { text }),
    });
    await send(`/session/${sessionId}`, undefined, 'DELETE');
  } finally {
    process.kill(-driver.pid);
  }
}
