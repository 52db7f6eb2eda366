import { focusedField } from './browser';

const ASK_EVERY_MS = 5 * 60_000;
const TRY_EVERY_MS = 1000;
const STILL_FOR_MS = 4000;

/** The screens that hold nothing which a reload would lose, such as a step of sign-up or a new PIN. */
const RESTING_SCREENS = /^\/(welcome|department|briefings|settings|notifications|class\/[^/]+)?$/;

const buildOf = (page: Document): string | undefined =>
  page.querySelector<HTMLMetaElement>('meta[name=build]')?.content;

/** The service worker answers this as it would a reload, so a build counts once it is all here. */
async function buildAfterReload(): Promise<string | undefined> {
  const html = await (await fetch('/index.html', { cache: 'no-cache' })).text();
  return buildOf(new DOMParser().parseFromString(html, 'text/html'));
}

function isAtRest(): boolean {
  const fields = [...document.querySelectorAll<HTMLInputElement>('input, textarea')];
  return (
    RESTING_SCREENS.test(window.location.pathname) &&
    !focusedField() &&
    !document.querySelector('[role=dialog]') &&
    fields.every(({ type, value }) => type === 'checkbox' || value === '')
  );
}

/**
 * Keeps the app in the browser for use offline, and reloads it once the server has a newer one and
 * she is doing nothing. Browsers allow a service worker only over HTTPS or on localhost; elsewhere
 * the page needs signal to load, and still updates. Returns a way to check now.
 */
export function keepAppCurrent(isBusy: () => boolean): () => void {
  const running = buildOf(document);

  let isOutdated = false;
  let lastInput = performance.now();

  async function compareBuilds(): Promise<void> {
    // With no signal, or behind a Wi-Fi login page, there is no answer.
    const next = await buildAfterReload().catch(() => undefined);
    isOutdated = next !== undefined && next !== running;
  }

  function check(): void {
    // Expo's development server has no builds.
    if (!running) return;
    navigator.serviceWorker
      ?.register('/service-worker.js')
      .then((worker) => worker.update())
      .catch(() => undefined);
    void compareBuilds();
  }

  async function reloadIfIdle(): Promise<void> {
    const isIdle = (): boolean =>
      isOutdated && performance.now() - lastInput > STILL_FOR_MS && isAtRest() && !isBusy();
    if (!isIdle()) return;
    // Without a service worker, a reload after the signal has gone would leave her with no app.
    await compareBuilds();
    if (isIdle()) window.location.reload();
  }

  navigator.serviceWorker?.addEventListener('controllerchange', compareBuilds);
  for (const type of ['pointerdown', 'keydown', 'scroll']) {
    addEventListener(type, () => (lastInput = performance.now()), { capture: true });
  }
  setInterval(check, ASK_EVERY_MS);
  setInterval(reloadIfIdle, TRY_EVERY_MS);
  return check;
}
