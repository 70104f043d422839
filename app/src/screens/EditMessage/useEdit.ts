import {
  photoUrlOf,
  type MediaChoice,
  type StaffMessage,
} from '@care/contract';
import { useCallback, useEffect, useState } from 'react';
import { useSession } from '../../stores/signed-in';
import type { StaffRoutes } from '../../navigation/routes';
import { useShowCurrent } from '../../queries/messages';
import { releaseImage, uploadPartOf } from '../../services/device/jpeg';
import { editableContent, rebased } from '../../services/messages/edit-content';
import type { ModerationResult } from '../../services/messages/moderation';
import {
  withUpload,
  type Content,
  type ContentChange,
  type ContentPhoto,
} from '../../services/outbox/content';
import { hideToast } from '../../stores/overlays';
import type { Composition } from '../Composer/Form/types';

interface Edit {
  /** The version that the changes apply to: after a lost race, the colleague's. */
  base: StaffMessage;
  content: Content;
  /** How the last save ended, and the version that it had started from. */
  lastSave?: { outcome: ModerationResult['outcome']; from: StaffMessage };
  /** The addresses of the photos that were added. They are uploaded on saving. */
  temporaryImages: string[];
}

/** By route, since a change of role mounts every screen anew. */
const openEdits = new WeakMap<StaffRoutes['EditMessage'], Edit>();

/** An administrator's changes to a message. They live here alone, apart from every draft. */
export function useEdit(params: StaffRoutes['EditMessage']) {
  const { api, moderation } = useSession();
  const showCurrent = useShowCurrent();
  const [edit, setEdit] = useState<Edit>(
    () =>
      openEdits.get(params) ?? {
        base: params.message,
        content: editableContent(params.message),
        temporaryImages: [],
      },
  );
  useEffect(() => {
    // The last message's "Published" would seem to be about this one.
    if (!openEdits.has(params)) hideToast();
  }, [params]);
  useEffect(() => void openEdits.set(params, edit), [edit, params]);
  const { base, content, lastSave } = edit;
  const { settingId } = base;

  const change = useCallback(
    (apply: ContentChange) =>
      setEdit(before => ({ ...before, content: apply(before.content) })),
    [],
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

  async function save(): Promise<ModerationResult['outcome']> {
    const media: MediaChoice[] = [];
    for (const { file, path, isCollage } of content.photos)
      media.push({ path: path ?? (await upload(file)), isCollage });
    const { outcome, message } = await moderation.edit(base, {
      text: content.text,
      media,
    });
    await showCurrent(message);
    setEdit(before => ({
      ...before,
      base: message,
      content: rebased(before.content, base, message),
      lastSave: { outcome, from: base },
    }));
    return outcome;
  }

  const isChanged =
    content.text !== base.text ||
    content.photos.length !== base.media.length ||
    content.photos.some(({ path }, index) => path !== base.media[index]?.path);
  return { composition, base, lastSave, isChanged, save };
}
