import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/basics/ActionButton';
import { ButtonRow } from '../../components/basics/ButtonRow';
import { AppText } from '../../components/basics/AppText';
import { Notice } from '../../components/basics/Notice';
import { Spinner } from '../../components/basics/Spinner';
import { useCopy } from '../../hooks/useCopy';
import { formatMoment } from '../../i18n/dates';
import type { CodeState } from '../../queries/resident-profile';
import { shareText } from '../../services/device/share';
import { colors } from '../../theme';

interface FamilyCodeProps {
  state: CodeState;
  residentName: string;
  members: string;
  settingName: string;
}

/** The code opens a family's wall, so whose it is stands directly above the buttons. */
export function FamilyCode({
  state: { code = '', uncheckedSince },
  residentName,
  members,
  settingName,
}: FamilyCodeProps) {
  const { t } = useTranslation();
  const copy = useCopy(code, t('profile.copied'));

  async function share() {
    const text = t('profile.shareText', {
      name: residentName,
      setting: settingName,
      code,
    });
    if (!(await shareText(text))) await copy();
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
          onPress={copy}
        />
        <ActionButton
          grow
          icon="share-variant-outline"
          label={t('profile.share')}
          disabled={!code}
          onPress={share}
        />
      </ButtonRow>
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
