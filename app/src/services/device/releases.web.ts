// The service worker keeps one release's files. The next release's worker waits until this page lets it take over.

const CHECK_INTERVAL = 10 * 60_000;
/** How long the page must have gone untouched before it reloads. */
const IDLE_TIME = 3000;

let registration: ServiceWorkerRegistration | undefined;
/** A newer worker has taken over, so this page runs an old release. */
let isOutdated = false;
let lastTouch = 0;
let isSafe = () => false;
let timer: ReturnType<typeof setTimeout> | undefined;

export async function keepAppFiles(): Promise<void> {
  const workers = navigator.serviceWorker;
  let isControlled = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    isOutdated = isControlled;
    isControlled = true;
    considerNewRelease();
  });
  const noteTouch = () => {
    lastTouch = performance.now();
    considerNewRelease();
  };
  for (const event of ['pointerdown', 'keydown', 'input'])
    window.addEventListener(event, noteTouch, { capture: true });

  registration = await workers.register('sw.js');
  registration.addEventListener('updatefound', watchInstalling);
  watchInstalling();
  considerNewRelease();

  // Offline it fails, and the next check tries again.
  const check = () => void registration?.update().catch(() => undefined);
  setInterval(check, CHECK_INTERVAL);
  document.addEventListener('visibilitychange', check);
  window.addEventListener('online', check);
}

function watchInstalling(): void {
  registration?.installing?.addEventListener('statechange', considerNewRelease);
}

const holdsTypedText = (): boolean =>
  [...document.querySelectorAll<HTMLInputElement>('input, textarea')].some(
    field => field.value !== '',
  );

/** Reloads into a new release once `condition` holds and nobody is using the page. Returns the function that stops this. */
export function takeNewReleasesWhen(condition: () => boolean): () => void {
  isSafe = condition;
  considerNewRelease();
  return () => {
    if (isSafe === condition) isSafe = () => false;
  };
}

/** Call it whenever that condition may have come to hold. */
export function considerNewRelease(): void {
  if (!registration?.waiting && !isOutdated) return;
  clearTimeout(timer);
  timer = setTimeout(takeNewRelease, lastTouch + IDLE_TIME - performance.now());
}

function takeNewRelease(): void {
  if (holdsTypedText() || !isSafe()) return;
  const waiting = registration?.waiting;
  if (waiting) waiting.postMessage({ type: 'SKIP_WAITING' });
  else if (isOutdated) window.location.reload();
}
