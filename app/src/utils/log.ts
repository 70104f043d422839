/** The app's one logger. It takes no message text, token or family code. */
export function logProblem(what: string, cause: unknown): void {
  // eslint-disable-next-line no-console
  console.warn(what, cause instanceof Error ? cause.message : '');
}

/** Awaits work whose failure must stop nothing else, and logs that failure. */
export async function tolerate(
  what: string,
  work: Promise<unknown>,
): Promise<void> {
  try {
    await work;
  } catch (cause) {
    logProblem(what, cause);
  }
}
