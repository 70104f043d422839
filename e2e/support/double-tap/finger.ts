// Taps come from within the page, on its own timers, so that a slow machine cannot stretch their gaps.
import type { Page } from '@playwright/test';

const CONTROLS =
  'button, [role=tab], [role=radio], [role=checkbox], [role=switch]';

/** Runs in the page. Its controls are those that a finger could reach, by name; of namesakes, the first. */
function installFinger(selector: string) {
  const wait = (time: number) => new Promise(done => setTimeout(done, time));
  const controlAt = ({ x, y }) =>
    document.elementFromPoint(x, y)?.closest(selector);

  function controls() {
    const area =
      [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
    const found = new Map<string, Element>();
    for (const control of area.querySelectorAll(selector)) {
      const name = (control.ariaLabel ?? control.textContent).replace(
        /just now|\d+ min ago/,
        '',
      );
      const isUsable =
        control.checkVisibility() &&
        !control.closest('[aria-hidden=true], [aria-disabled=true]');
      if (isUsable && !found.has(name)) found.set(name, control);
    }
    return found;
  }

  function pointsOn(control: Element) {
    const { left, top, width, height } = control.getBoundingClientRect();
    const steps = [0.05, 0.2, 0.35, 0.5, 0.65, 0.8, 0.95];
    return steps
      .flatMap(across =>
        steps.map(down => ({
          x: left + width * across,
          y: top + height * down,
        })),
      )
      .filter(point => controlAt(point) === control);
  }

  function tap(control: Element, { x, y }) {
    for (const type of ['mousedown', 'mouseup', 'click'])
      control.dispatchEvent(
        new MouseEvent(type, {
          bubbles: true,
          detail: 1,
          clientX: x,
          clientY: y,
          buttons: Number(type === 'mousedown'),
        }),
      );
  }

  /** Waits, as a reader would, until the control has lain still for a while. */
  async function settled(name: string) {
    let last = { control: null, top: 0 };
    for (let steady = 0, step = 0; steady < 8; step++) {
      if (step === 200) throw new Error(`"${name}" does not come to rest`);
      const control = controls().get(name);
      control?.scrollIntoView({ block: 'nearest' });
      const top = control?.getBoundingClientRect().top;
      steady =
        control && control === last.control && top === last.top
          ? steady + 1
          : 0;
      last = { control, top };
      await wait(100);
    }
    return last.control;
  }

  /**
   * Taps the control. After each gap it taps whatever has come to lie
   * anywhere in the control's place, and for a second it taps each newcomer there as it appears.
   */
  async function tapAgain(name: string, gaps: number[]) {
    const first = await settled(name);
    const points = pointsOn(first);
    const tapped = new Set([first]);
    tap(first, points[0]);

    const STEP = 50;
    const due = gaps.map(wait);
    const tapAll = (isWanted: (control: Element) => boolean) => {
      for (const [control, point] of new Map(
        points.map(point => [controlAt(point), point]),
      ))
        if (control && isWanted(control)) {
          tapped.add(control);
          tap(control, point);
        }
    };
    for (const gap of due) await gap.then(() => tapAll(() => true));
    for (let time = gaps.at(-1) ?? 0; time < 1000; time += STEP) {
      await wait(STEP);
      if (gaps.length > 0) tapAll(control => !tapped.has(control));
    }
  }

  Object.assign(window, {
    finger: { names: () => [...controls().keys()], tapAgain },
  });
}

export const FINGER_SCRIPT = `(${installFinger})(${JSON.stringify(CONTROLS)})`;

export const controlNames = (page: Page): Promise<string[]> =>
  page.evaluate(() => window.finger.names());

/** Without gaps it is a single tap. */
export async function tapWithGaps(page: Page, name: string, gaps: number[]) {
  await page.evaluate(({ name, gaps }) => window.finger.tapAgain(name, gaps), {
    name,
    gaps,
  });
}
