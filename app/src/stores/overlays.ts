import { create } from 'zustand';
import type { Answer, Question, ToastNote } from '../types/overlays';
import type { Tone } from '../theme';

interface OverlayState {
  /** At most two: one about a problem, and the latest of any other kind. */
  toasts: ToastNote[];
  /** The slots that screens offer for toasts. The last one shows them. */
  toastSlots: string[];
  dialog: { question: Question; answer(value: Answer): void } | null;
}

export const useOverlayStore = create<OverlayState>(() => ({
  toasts: [],
  toastSlots: [],
  dialog: null,
}));

let lastToastId = 0;

/** Replaces the toast on show. One about a problem is replaced only by another such. */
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

function open(question: Question): Promise<Answer> {
  dismissDialog();
  return new Promise(resolve => {
    const answer = (value: Answer) => {
      useOverlayStore.setState({ dialog: null });
      resolve(value);
    };
    useOverlayStore.setState({ dialog: { question, answer } });
  });
}

/** Resolves to what was typed if the user agrees, else to null. */
export async function ask(question: Question): Promise<string | null> {
  const answer = await open(question);
  return typeof answer === 'object' ? answer.typed : null;
}

export const confirm = async (question: Question): Promise<boolean> =>
  (await ask(question)) !== null;

/** For a question whose two buttons both go on. Null means that the user pressed neither. */
export async function askYesOrNo(question: Question): Promise<boolean | null> {
  const answer = await open(question);
  return answer === 'dismissed' ? null : answer !== 'declined';
}

export function dismissDialogIf(test: (question: Question) => boolean): void {
  const { dialog } = useOverlayStore.getState();
  if (dialog && test(dialog.question)) dialog.answer('dismissed');
}

export const dismissDialog = (): void => dismissDialogIf(() => true);
