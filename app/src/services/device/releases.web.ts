// The service worker keeps one release's files. The next release's worker waits until this page lets it take over.

const CHECK_INTERVAL = 10 * 60_000;
/** How long the page must have gone untouched before it reloads. */
const IDLE_TIME = 3000;

let registration: ServiceWorkerRegistration | undefined;
/** A newer worker has taken over, so this page runs an old release. */
let isOutdated = false;
let lastTouch = 0;

export async function keepAppFiles(): Promise<void> {
  const workers = navigator.serviceWorker;
  let isControlled = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    isOutdated = isControlled;
    isControlled = true;
  });
  for (const event of ['pointerdown', 'keydown'])
    window.addEventListener(event, () => (lastTouch = performance.now()), {
      capture: true,
    });

  registration = await workers.register('sw.js');
  // Offline it fails, and the next check tries again.
  const check = () => void registration?.update().catch(() => undefined);
  setInterval(check, CHECK_INTERVAL);
  document.addEventListener('visibilitychange', check);
  window.addEventListener('online', check);
}

const holdsTypedText = (): boolean =>
  [...document.querySelectorAll<HTMLInputElement>('input, textarea')].some(
    field => field.value !== '',
  );

/** Reloads into a new release once `isSafe` holds and nobody is using the page. Returns the function that stops this. */
export function takeNewReleasesWhen(isSafe: () => boolean): () => void {
  const timer = setInterval(() => {
    const waiting = registration?.waiting;
    if (!waiting && !isOutdated) return;
    if (
      performance.now() - lastTouch < IDLE_TIME ||
      holdsTypedText() ||
      !isSafe()
    )
      return;
    if (waiting) waiting.postMessage({ type: 'SKIP_WAITING' });
    else window.location.reload();
  }, 500);
  return () => clearInterval(timer);
}
