// Results go to standard output; warnings, errors and progress to standard error.

/** Control characters and changes of writing direction, with which stored text could steer a terminal. */
const STEERING = /[^\P{Cc}\n]|[\u202a-\u202e\u2066-\u2069]/gu;
const PROGRESS_EVERY_MS = 1000;

/** The escapes are JSON's, so JSON stays valid and means the same. */
const harmless = (text: string): string =>
  text.replace(
    STEERING,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

export function print(text: string): void {
  process.stdout.write(`${harmless(text)}\n`);
}

export function printAside(text: string): void {
  process.stderr.write(`${harmless(text)}\n`);
}

export const warn = (text: string): void => printAside(`Warning: ${text}`);

/** Prints rows with their columns lined up. */
export function printColumns(rows: string[][]): void {
  const widths: number[] = [];
  for (const row of rows)
    row.forEach(
      (cell, at) => (widths[at] = Math.max(widths[at] ?? 0, cell.length)),
    );
  const padded = rows.map(row =>
    row.map((cell, at) => cell.padEnd(widths[at] ?? 0)),
  );
  print(padded.map(row => row.join('  ').trimEnd()).join('\n'));
}

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

/** Returns a function to call as items are done. It reports once a second, so a short job stays silent. */
export function progressOf(
  job: string,
  total: number,
): (items: number) => void {
  let done = 0;
  let reportedAt = performance.now();
  return items => {
    done += items;
    if (performance.now() - reportedAt < PROGRESS_EVERY_MS) return;
    reportedAt = performance.now();
    printAside(
      `${job}: ${done.toLocaleString('en')} of ${total.toLocaleString('en')}`,
    );
  };
}
