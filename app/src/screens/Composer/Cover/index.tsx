import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ActionButton } from '../../../components/basics/ActionButton';
import { AppText } from '../../../components/basics/AppText';
import { ScreenFrame } from '../../../components/layout/ScreenFrame';
import { useSubmission } from '../../../hooks/useSubmission';
import { describeFailure } from '../../../i18n';
import { drawScene } from '../../../services/device/jpeg';
import {
  coveredWith,
  uncovered,
  withPhotoReplaced,
  type ContentPhoto,
} from '../../../services/outbox/content';
import { discsOf } from '../../../services/photos/covers';
import { sceneOf } from '../../../services/photos/geometry';
import { confirm } from '../../../stores/overlays';
import { useSession } from '../../../stores/signed-in';
import { ActionFooter, FooterLine } from '../Form/ActionFooter';
import type { Composition, CoverEditing } from '../Form/types';
import { useOwnBack } from '../Form/useLeaveGuard';
import { fullImage } from '../Scene/full-image';
import { CoverBoard } from './CoverBoard';
import { CoverButtons } from './CoverButtons';
import { useCovers } from './useCovers';

interface CoverEditorProps {
  composition: Composition;
  editor: CoverEditing;
  onClose(): void;
}

/** Places covers on one attached photo, and draws them into its pixels. */
export function CoverEditor({
  composition,
  editor,
  onClose,
}: CoverEditorProps) {
  const { photo } = editor;
  const { t } = useTranslation();
  const session = useSession();
  const { busy, error, submit } = useSubmission();
  const original = uncovered(photo);
  const before = photo.covered?.covers ?? [];
  const placed = useCovers(editor);
  const { covers } = placed;
  const isUnchanged =
    covers.length === before.length &&
    covers.every(cover => before.includes(cover));

  async function draw(): Promise<ContentPhoto> {
    if (covers.length === 0) return original;
    const image = await fullImage(session, composition, original);
    const drawn = await drawScene(sceneOf(image, covers.flatMap(discsOf)));
    return coveredWith(photo, covers, await composition.keepPhoto(drawn));
  }

  const finish = () =>
    submit(async () => {
      if (!isUnchanged) {
        const changed = await draw();
        composition.change(content =>
          withPhotoReplaced(content, photo.file, changed),
        );
      }
      onClose();
    });

  // Back keeps the covers too: a face that looked covered must not be sent.
  useOwnBack(async () => {
    if (!error) return finish();
    const question = {
      title: t('cover.leaveQuestion'),
      action: t('common.discard'),
      decline: t('composer.keepEditing'),
    };
    if (await confirm(question)) onClose();
  });

  return (
    <ScreenFrame compact title={t('cover.title')}>
      <GestureHandlerRootView style={styles.page}>
        <CoverBoard
          photo={photo}
          source={composition.sourceOf(original)}
          placed={placed}
          locked={busy}
        />
      </GestureHandlerRootView>
      <ActionFooter
        above={
          <>
            <AppText inBar face="detail" centered style={styles.hint}>
              {t('cover.hint')}
            </AppText>
            <CoverButtons photo={photo} placed={placed} locked={busy} />
          </>
        }
      >
        {!!error && <FooterLine tone="bad" text={describeFailure(error)} />}
        <ActionButton label={t('composer.done')} busy={busy} onPress={finish} />
      </ActionFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, minHeight: 160, paddingBottom: 8 },
  hint: { paddingBottom: 8 },
});
