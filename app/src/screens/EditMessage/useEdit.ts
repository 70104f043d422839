import {
  photoUrlOf,
  type MediaChoice,
  type MessageContent,
  type StaffMessage,
} from '@care/contract';
import i18next from 'i18next';
import { useCallback, useEffect } from 'react';
import { useSession, useUserId } from '../../stores/signed-in';
import type { StaffRoutes } from '../../navigation/routes';
import { useKeptState } from '../../hooks/useKeptState';
import { useCurrentMessage } from '../../queries/message';
import { useShowCurrent } from '../../queries/messages';
import { releaseImage, uploadPartOf } from '../../services/device/jpeg';
import { failureCode, isRefusal } from '../../services/failure';
import { editableContent, rebased } from '../../services/messages/edit-content';
import {
  hasEditOf,
  type ModerationResult,
} from '../../services/messages/moderation';
import {
  withUpload,
  type Content,
  type ContentChange,
  type ContentPhoto,
} from '../../services/outbox/content';
import { hideToast, showToast } from '../../stores/overlays';
import type { Composition } from '../Composer/Form/types';

interface Edit {
  /** The version that the changes apply to: after a lost race, the colleague's. */
  base: StaffMessage;
  content: Content;
  /** How the last save ended, and the version that it had started from. */
  lastSave?: { outcome: ModerationResult['outcome']; from: StaffMessage };
  /** The last save, if its reply did not come, and when it was given up. */
  unanswered?: { sent: MessageContent<MediaChoice>; at: number };
  /** The addresses of the photos that were added. They are uploaded on saving. */
  temporaryImages: string[];
}

const hasChanges = ({ base, content }: Edit): boolean =>
  content.text !== base.text ||
  content.photos.length !== base.media.length ||
  content.photos.some(({ path }, index) => path !== base.media[index]?.path);

const afterSave = (
  edit: Edit,
  { outcome, message }: ModerationResult,
): Edit => ({
  ...edit,
  base: message,
  content: rebased(edit.content, edit.base, message),
  lastSave: { outcome, from: edit.base },
  unanswered: undefined,
});

const openEdits = new WeakMap<StaffRoutes['EditMessage'], Edit>();

/** An administrator's changes to a message. They live here alone, apart from every draft. */
export function useEdit(params: StaffRoutes['EditMessage']) {
  const { api, moderation } = useSession();
  const userId = useUserId();
  const showCurrent = useShowCurrent();
  useEffect(() => {
    // The last message's "Published" would seem to be about this one.
    if (!openEdits.has(params)) hideToast();
  }, [params]);
  const [edit, setEdit] = useKeptState(openEdits, params, () => ({
    base: params.message,
    content: editableContent(params.message),
    temporaryImages: [],
  }));
  const { base, content, lastSave, unanswered } = edit;
  const { settingId } = base;
  const current = useCurrentMessage(base);

  const change = useCallback(
    (apply: ContentChange) =>
      setEdit(before => ({ ...before, content: apply(before.content) })),
    [setEdit],
  );

  const composition: Composition = {
    content,
    change,
    async keepPhoto({ uri }) {
      setEdit(before => ({
        ...before,
        temporaryImages: [...before.temporaryImages, uri],
      }));
      return uri;
    },
    sourceOf: useCallback(
      ({ file, path }: ContentPhoto) =>
        file === path ? { settingId, url: photoUrlOf(file) } : { uri: file },
      [settingId],
    ),
    close() {
      openEdits.delete(params);
      edit.temporaryImages.forEach(uri => releaseImage(uri));
    },
  };

  async function upload(file: string): Promise<string> {
    const { path } = await api.media.upload(
      settingId,
      await uploadPartOf(file),
    );
    change(before => withUpload(before, file, path));
    return path;
  }

  async function save(): Promise<void> {
    const media: MediaChoice[] = [];
    for (const { file, path, isCollage, covered } of content.photos)
      media.push({
        path: path ?? (await upload(file)),
        isCollage,
        covers: covered?.original.path ?? undefined,
      });
    const sent = { text: content.text, media };
    setEdit(before => ({ ...before, unanswered: undefined }));
    try {
      const result = await moderation.edit(base, sent);
      await showCurrent(result.message);
      setEdit(before => afterSave(before, result));
    } catch (error) {
      if (!isRefusal(failureCode(error)))
        setEdit(before => ({
          ...before,
          unanswered: { sent, at: Date.now() },
        }));
      void current.refetch();
      throw error;
    }
  }

  // Each later reading of the message shows whether an unanswered save went through.
  if (
    unanswered &&
    current.data &&
    current.data.version > base.version &&
    hasEditOf(current.data, userId, unanswered.sent)
  ) {
    const found = afterSave(edit, { outcome: 'done', message: current.data });
    // What has been typed since then is still to be saved.
    setEdit(hasChanges(found) ? { ...found, lastSave: undefined } : found);
  }

  const isSaved = lastSave?.outcome === 'done';
  useEffect(() => {
    if (isSaved) showToast(i18next.t('composer.saved'));
  }, [isSaved]);

  return {
    composition,
    base,
    /** As the server last named them, which is newer than the roster. */
    recipient: (current.data ?? base).recipient ?? null,
    lastSave,
    /** What is known of the last save, if its reply did not come. */
    unanswered:
      unanswered &&
      (current.dataUpdatedAt > unanswered.at
        ? ('notSaved' as const)
        : ('maybeSaved' as const)),
    isChanged: hasChanges(edit),
    save,
  };
}
