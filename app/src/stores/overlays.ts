import { create } from 'zustand';
import type { Question, ToastNote } from '../types/overlays';
import type { Tone } from '../theme';

interface OverlayState {
  /** At most two: bad news, and the latest of what came after it. */
  toasts: ToastNote[];
  /** The slots that screens offer for toasts. The last one shows them. */
  toastSlots: string[];
  dialog: { question: Question; answer(value: string | null): void } | null;
}

export const useOverlayStore = create<OverlayState>(() => ({
  toasts: [],
  toastSlots: [],
  dialog: null,
}));

let lastToastId = 0;

/** Replaces the toast on show, except that only bad news replaces bad news. */
export function showToast(text: string, tone: Tone = 'good'): void {
  const stays = (old: ToastNote) => old.tone === 'bad' && tone !== 'bad';
  useOverlayStore.setState(({ toasts }) => ({
    toasts: [...toasts.filter(stays), { id: ++lastToastId, text, tone }],
  }));
}

/** Hides the toast with this text if it is on show. Without a text, hides every toast. */
export function hideToast(text?: string): void {
  const { toasts } = useOverlayStore.getState();
  const rest = toasts.filter(
    toast => text !== undefined && toast.text !== text,
  );
  if (rest.length < toasts.length) useOverlayStore.setState({ toasts: rest });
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
