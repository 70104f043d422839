import type { StaffMessage } from '@care/contract';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/basics/AppIcon';
import { AppText } from '../../../components/basics/AppText';
import { Panel } from '../../../components/basics/Panel';
import { Tappable } from '../../../components/basics/Tappable';
import { MessageBody } from '../../../components/messages/MessageBody';
import { OutcomePill } from '../../../components/messages/OutcomePill';
import { PhotosWithheld } from '../../../components/messages/PhotosWithheld';
import { RecipientLine } from '../../../components/messages/RecipientLine';
import { formatAgo } from '../../../i18n/dates';
import { describeOutcome } from '../../../i18n/outcomes';
import { colors, sizes } from '../../../theme';
import { PostActions } from '../../Wall/PostActions';
import { MessageHistory } from './MessageHistory';

interface HandledCardProps {
  message: StaffMessage;
  settingName: string;
  now: number;
}

export const HandledCard = memo(function HandledCard({
  message,
  settingName,
  now,
}: HandledCardProps) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { settingId, recipient, status, handledAt, submittedAt } = message;
  const reason = message.rejectReason ?? message.removeReason;
  const summary = [
    describeOutcome(message),
    formatAgo(handledAt ?? submittedAt, now),
    message.editedAt && t('message.edited'),
  ];

  return (
    <Panel role="article">
      <Tappable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.summary}
      >
        <View style={styles.line}>
          <OutcomePill message={message} />
          <View style={styles.toggle}>
            <AppText face="link" color={colors.brand}>
              {t('history.title')}
            </AppText>
            <AppIcon
              name={isOpen ? 'chevron-up' : 'chevron-down'}
              size={20}
              color={colors.brand}
            />
          </View>
        </View>
        <AppText face="detail">{summary.filter(Boolean).join(' · ')}</AppText>
      </Tappable>
      {isOpen && <MessageHistory message={message} />}
      <RecipientLine
        setting={{ settingId, settingName }}
        recipient={recipient}
      />
      <AppText face="detail">
        {t('composer.writtenBy', { name: message.authorName })}
      </AppText>
      <MessageBody small message={message} />
      <PhotosWithheld message={message} />
      {!!reason && (
        <AppText face="detail">{t('mine.reason', { reason })}</AppText>
      )}
      {status === 'published' && <PostActions message={message} />}
    </Panel>
  );
});

const styles = StyleSheet.create({
  summary: { minHeight: sizes.target, gap: 4 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 4,
  },
  toggle: { flexDirection: 'row', alignItems: 'center' },
});
