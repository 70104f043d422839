import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { outboxPhotos } from '../../components/photos/shown-photos';
import { useSession } from '../../hooks/useSignedIn';
import type { StaffRoutes } from '../../navigation/routes';
import { targetOf } from '../../services/outbox/item';
import { tolerate } from '../../utils/log';
import type { Composition } from './types';

/** The draft for a target, as something that the form can edit. */
export function useDraft({ target, copied }: StaffRoutes['Composer']) {
  const { outbox, preferences } = useSession();
  const [draft] = useState(() => outbox.drafts.open(target));
  const { item, unsaved } = useSyncExternalStore(
    draft.changed.listen,
    draft.state,
  );

  const photos = useMemo(() => outboxPhotos(item.photos), [item.photos]);

  const composition: Composition = {
    text: item.text,
    photos,
    setText: text => void draft.setText(text),
    addPhoto: ({ uri, width, height }, isCollage, replacing) =>
      draft.addPhoto({ source: uri, width, height, isCollage }, replacing),
    removePhoto: file =>
      void tolerate('Removing a photo', draft.removePhoto(file)),
    async notePicking(open) {
      // A resend that has not been changed yet is in memory only.
      if (open) await draft.setText(draft.item.text);
      await preferences.set({
        pickingFor: open ? targetOf(draft.item) : undefined,
      });
    },
  };

  // Not on unmounting: Android also unmounts the app when it ends the activity behind the camera.
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener(
        'beforeRemove',
        () => void preferences.set({ pickingFor: undefined }),
      ),
    [navigation, preferences],
  );

  useEffect(() => {
    const opened = draft.item;
    return () => {
      if (copied && draft.item === opened)
        void tolerate('Dropping a copy', draft.discard());
    };
  }, [copied, draft]);

  return { draft, item, unsaved, composition };
}
