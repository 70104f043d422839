import type { Page } from '@playwright/test';

/**
 * What a reader could not use on the screen: text or controls past its side, words that break in the middle,
 * text that is cut short, and lists with no room to scroll in. `tooLong` names words that fit on no line.
 */
export const layoutFaults = (page: Page, tooLong: string[] = []) =>
  page.evaluate(tooLong => {
    const LEAST_LIST_HEIGHT = 120;
    const faults = new Set<string>();
    const dialog = [...document.querySelectorAll('[role=dialog]')].at(-1);
    const shown = (selector: string) =>
      [
        ...(
          dialog ?? document.querySelector('#root')
        ).querySelectorAll<HTMLElement>(selector),
      ].filter(
        element =>
          element.checkVisibility() && !element.closest('[aria-hidden=true]'),
      );
    const scrollsSideways = (element: Element) =>
      !!element &&
      (getComputedStyle(element).overflowX === 'auto' ||
        scrollsSideways(element.parentElement));

    for (const element of shown(
      'button, input, textarea, [role=tab], [dir=auto], .long-word',
    )) {
      const { left, right } = element.getBoundingClientRect();
      if (
        (left < -1 || right > window.innerWidth + 1) &&
        !scrollsSideways(element)
      )
        faults.add(`past the side: ${element.textContent}`);
    }

    for (const element of shown('[dir]:not(input, textarea), .long-word > *')) {
      const texts = [...element.childNodes].filter(
        node => node instanceof Text,
      );
      for (const text of texts)
        for (const { 0: word, index } of text.data.matchAll(
          /[\p{L}\p{N}]+/gu,
        )) {
          const range = new Range();
          range.setStart(text, index);
          range.setEnd(text, index + word.length);
          // The hyphen of a word that breaks at a soft hyphen counts to the range after it.
          if (text.data[index - 1] === '\u00ad')
            range.setStart(text, index + 1);
          const lines = new Set(
            [...range.getClientRects()].map(({ top }) => Math.round(top)),
          );
          if (lines.size > 1 && !tooLong.includes(word))
            faults.add(`broken word: ${word}`);
        }

      const isCut =
        getComputedStyle(element).overflowX !== 'visible' &&
        (element.scrollWidth > element.clientWidth + 1 ||
          element.scrollHeight > element.clientHeight + 4);
      if (texts.length > 0 && isCut)
        faults.add(`cut short: ${element.textContent}`);
    }

    const ruler = document.createElement('canvas').getContext('2d');
    for (const field of shown('input[placeholder]') as HTMLInputElement[]) {
      const { font, paddingLeft, paddingRight } = getComputedStyle(field);
      ruler.font = font;
      const room =
        field.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
      if (!field.value && ruler.measureText(field.placeholder).width > room)
        faults.add(`cut hint: ${field.placeholder}`);
    }

    for (const area of shown('div')) {
      const scrolls =
        getComputedStyle(area).overflowY === 'auto' &&
        area.scrollHeight > area.clientHeight + 1;
      if (scrolls && area.clientHeight < LEAST_LIST_HEIGHT)
        faults.add(
          `${area.clientHeight} px to scroll in: ${area.textContent.slice(0, 40)}`,
        );
    }
    return [...faults];
  }, tooLong);
