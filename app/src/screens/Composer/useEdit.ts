import type { StaffMessage } from '@care/contract';
import { useMemo, useState } from 'react';
import { serverPhotos } from '../../components/photos/shown-photos';
import { useShowCurrent } from '../../hooks/useModeration';
import { useSession } from '../../hooks/useSignedIn';
import { uploadPartOf } from '../../services/device/jpeg';
import type { ModerationResult } from '../../services/moderation';
import type { Composition } from './types';

/** An administrator's changes to a message. They live here alone, apart from every draft. */
export function useEdit(opened: StaffMessage) {
  const { api, moderation } = useSession();
  const showCurrent = useShowCurrent();
  const { settingId } = opened;
  const [text, setText] = useState(opened.text);
  const [media, setMedia] = useState(opened.media);
  const [result, setResult] = useState<ModerationResult | null>(null);
  const photos = useMemo(
    () => serverPhotos(settingId, media),
    [settingId, media],
  );

  const composition: Composition = {
    text,
    photos,
    setText,
    async addPhoto({ uri }, isCollage, replacing) {
      const photo = await api.media.upload(settingId, await uploadPartOf(uri));
      const dropped = [...replacing, photo.path];
      setMedia(before => [
        ...before.filter(ref => !dropped.includes(ref.path)),
        { ...photo, isCollage },
      ]);
    },
    removePhoto: path =>
      setMedia(before => before.filter(ref => ref.path !== path)),
  };

  // After a lost race the next save is based on the colleague's version, which is then on screen.
  const base = result?.message ?? opened;

  async function save(): Promise<ModerationResult['outcome']> {
    const saved = await moderation.edit(base, text, media);
    await showCurrent(saved.message);
    setResult(saved);
    return saved.outcome;
  }

  const isChanged =
    text !== base.text || JSON.stringify(media) !== JSON.stringify(base.media);
  return { composition, base, outcome: result?.outcome, isChanged, save };
}
