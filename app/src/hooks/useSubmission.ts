import { useRef, useState } from 'react';

/** Runs a form's action once at a time, and holds the failure to show. */
export function useSubmission() {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>(null);
  // Two taps can land before the next render.
  const running = useRef(false);

  async function submit(action: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      await action();
    } catch (failure) {
      setError(failure);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { busy, error, submit, clearError: () => setError(null) };
}
