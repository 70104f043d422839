import type { Recipient } from '@care/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/basics/AppText';
import { Tappable } from '../../../components/basics/Tappable';
import { RecipientLine } from '../../../components/messages/RecipientLine';
import { useChosenMembership } from '../../../stores/signed-in';
import { colors, sizes, textLength } from '../../../theme';

export interface RecipientBlockProps {
  settingId: string;
  settingName: string;
  recipient: Recipient | null;
  /** Who writes, or wrote, the message. */
  byline: string;
  /** Without it, the recipient cannot be changed. */
  onChange?(): void;
  paused: boolean;
}

export const RecipientBlock = memo(function RecipientBlock({
  recipient,
  byline,
  onChange,
  paused,
  ...setting
}: RecipientBlockProps) {
  const { t } = useTranslation();
  const isElsewhere = useChosenMembership()?.settingId !== setting.settingId;
  return (
    <View style={styles.block}>
      <View style={styles.recipient}>
        <RecipientLine
          withoutNamesakeWarning
          setting={setting}
          recipient={recipient}
        >
          {isElsewhere && recipient && (
            <AppText face="detail">{setting.settingName}</AppText>
          )}
          <AppText face="detail">{byline}</AppText>
        </RecipientLine>
      </View>
      {onChange && (
        <Tappable disabled={paused} onPress={onChange} style={styles.change}>
          <AppText face="small" color={colors.brand} style={styles.label}>
            {t('composer.changeRecipient')}
          </AppText>
        </Tappable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  block: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    columnGap: 4,
  },
  // On a narrow screen the link goes below, on a line of its own.
  recipient: { flexGrow: 100, flexShrink: 1, flexBasis: textLength(220) },
  change: {
    flexBasis: textLength(84),
    flexGrow: 1,
    minHeight: sizes.target,
    justifyContent: 'center',
  },
  label: { textAlign: 'right' },
});
