import type { StaffMessage } from '@care/contract';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../../components/basics/Panel';
import { RoundButton } from '../../components/basics/RoundButton';
import { AppText } from '../../components/basics/AppText';
import { MessageBody } from '../../components/messages/MessageBody';
import { ProfileAvatar } from '../../components/photos/ProfileAvatar';
import { serverPhotos } from '../../components/photos/shown-photos';
import { formatMoment } from '../../i18n/dates';

interface WallPostProps extends PropsWithChildren {
  message: StaffMessage;
  /** For an administrator. The children are the open menu. */
  onToggleMenu?(): void;
}

export function WallPost({ message, onToggleMenu, children }: WallPostProps) {
  const { t } = useTranslation();
  const {
    authorName,
    publishedAt,
    submittedAt,
    editedAt,
    settingId,
    text,
    media,
  } = message;
  const when = formatMoment(publishedAt ?? submittedAt);
  return (
    <Panel role="article">
      <View style={styles.byline}>
        <ProfileAvatar name={authorName} size={42} />
        <View style={styles.names}>
          <AppText face="label">{authorName}</AppText>
          <AppText face="detail">
            {editedAt ? `${when} · ${t('message.edited')}` : when}
          </AppText>
        </View>
        {onToggleMenu && (
          <RoundButton
            bare
            icon="dots-horizontal"
            label={t('review.more')}
            aria-expanded={!!children}
            onPress={onToggleMenu}
          />
        )}
      </View>
      {children}
      <MessageBody text={text} photos={serverPhotos(settingId, media)} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  names: { flex: 1 },
});
