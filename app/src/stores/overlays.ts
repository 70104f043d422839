import { create } from 'zustand';
import type { Question, ToastNote } from '../types/overlays';
import type { Tone } from '../theme';

interface OverlayState {
  toast: ToastNote | null;
  dialog: { question: Question; answer(value: string | null): void } | null;
}

export const useOverlayStore = create<OverlayState>(() => ({
  toast: null,
  dialog: null,
}));

export function showToast(text: string, tone: Tone = 'good'): void {
  useOverlayStore.setState({ toast: { text, tone } });
}

export function hideToast(): void {
  useOverlayStore.setState({ toast: null });
}

/** Resolves to what was typed (empty without a field) if the user agrees, else to null. */
export function ask(question: Question): Promise<string | null> {
  dismissDialog();
  return new Promise(resolve => {
    const answer = (value: string | null) => {
      useOverlayStore.setState({ dialog: null });
      resolve(value);
    };
    useOverlayStore.setState({ dialog: { question, answer } });
  });
}

export const confirm = async (question: Question): Promise<boolean> =>
  (await ask(question)) !== null;

export function dismissDialog(): void {
  useOverlayStore.getState().dialog?.answer(null);
}
