import type { RosterEntry } from '@care/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/basics/ActionButton';
import { ButtonRow } from '../../components/basics/ButtonRow';
import { AppText } from '../../components/basics/AppText';
import { Notice } from '../../components/basics/Notice';
import { Spinner } from '../../components/basics/Spinner';
import { copyAndSay } from '../../hooks/copy-and-say';
import { formatDayOf, formatMoment } from '../../i18n/dates';
import type { CodeState } from '../../queries/resident-profile';
import { shareText } from '../../services/device/share';
import { showToast } from '../../stores/overlays';
import { colors } from '../../theme';

type Way = 'copy' | 'share';

interface FamilyCodeProps {
  state: CodeState;
  use: Pick<RosterEntry, 'codeLastUsedAt' | 'codeNotUsedYet'>;
  residentName: string;
  members: string;
  settingName: string;
}

/** The code opens a family's wall, so whose it is stands directly above the buttons. */
export function FamilyCode({
  state: { code = '', uncheckedSince, confirm },
  use: { codeLastUsedAt, codeNotUsedYet },
  residentName,
  members,
  settingName,
}: FamilyCodeProps) {
  const { t } = useTranslation();
  // The code on screen may have been withheld or replaced since the last poll.
  const check = useMutation({
    mutationFn: (_way: Way) => confirm(),
    gcTime: 0,
    onSuccess(current) {
      if (!current) showToast(t('profile.codeWithheld'), 'bad');
    },
  });
  const checking = check.isPending ? check.variables : null;
  // A callback given to `mutate` does not run once the screen has gone, as after a lock.
  const checkedCode = (way: Way) =>
    new Promise<string | undefined>(onSuccess =>
      check.mutate(way, { onSuccess }),
    );

  async function share() {
    const current = await checkedCode('share');
    if (!current) return;
    const text = t('profile.shareText', {
      name: residentName,
      setting: settingName,
      code: current,
    });
    if (!(await shareText(text)))
      await copyAndSay(current, t('profile.copied'));
  }

  return (
    <View style={styles.block}>
      <View style={styles.place}>
        {code ? (
          <AppText
            inBar
            face="code"
            color={colors.brand}
            centered
            selectable
            style={styles.code}
          >
            {code}
          </AppText>
        ) : (
          <Spinner />
        )}
      </View>
      {uncheckedSince !== undefined && (
        <Notice
          tone="waiting"
          icon="wifi-off"
          text={t('profile.codeAge', { time: formatMoment(uncheckedSince) })}
        />
      )}
      <View>
        <AppText face="label" centered>
          {t('profile.codeFor', { name: residentName })}
        </AppText>
        {members !== '' && (
          <AppText face="detail" centered>
            {members}
          </AppText>
        )}
      </View>
      <ButtonRow>
        <ActionButton
          grow
          look="soft"
          icon="content-copy"
          label={t('common.copy')}
          disabled={!code}
          busy={checking === 'copy'}
          paused={checking !== null}
          onPress={() =>
            void copyAndSay(checkedCode('copy'), t('profile.copied'))
          }
        />
        <ActionButton
          grow
          icon="share-variant-outline"
          label={t('profile.share')}
          disabled={!code}
          busy={checking === 'share'}
          paused={checking !== null}
          onPress={() => void share()}
        />
      </ButtonRow>
      {(codeLastUsedAt !== null || codeNotUsedYet) && (
        <AppText face="detail" centered>
          {codeLastUsedAt
            ? t('profile.codeLastUsed', { day: formatDayOf(codeLastUsedAt) })
            : t('profile.codeNotUsed')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { padding: 14, gap: 10 },
  // As high as the code, so that nothing moves under a finger when it arrives.
  place: { minHeight: 48, justifyContent: 'center' },
  // With letters of one width, any code fits on one line of the narrowest screen.
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
