/** A signal that aborts with any of `sources`, until `release` is called. Phones have no `AbortSignal.any`. */
export function followSignals(...sources: (AbortSignal | undefined)[]) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  for (const source of sources) {
    if (source?.aborted) abort();
    source?.addEventListener('abort', abort);
  }
  return {
    signal: controller.signal,
    release: () =>
      sources.forEach(source => source?.removeEventListener('abort', abort)),
  };
}
