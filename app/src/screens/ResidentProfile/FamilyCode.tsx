import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/basics/ActionButton';
import { ButtonRow } from '../../components/basics/ButtonRow';
import { AppText } from '../../components/basics/AppText';
import { useCopy } from '../../hooks/useCopy';
import { shareText } from '../../services/device/share';
import { colors } from '../../theme';

interface FamilyCodeProps {
  code: string;
  residentName: string;
  members: string;
  settingName: string;
}

/** The code opens a family's wall, so whose it is stands directly above the buttons. */
export function FamilyCode({
  code,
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
      <AppText face="code" color={colors.brand} centered selectable>
        {code}
      </AppText>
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
          onPress={copy}
        />
        <ActionButton
          grow
          icon="share-variant-outline"
          label={t('profile.share')}
          onPress={share}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { padding: 14, gap: 10 },
});
