import type { StaffMessage } from '@care/contract';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/basics/Notice';
import { Panel } from '../../components/basics/Panel';
import { RoundButton } from '../../components/basics/RoundButton';
import { AppText } from '../../components/basics/AppText';
import { AvatarLine } from '../../components/layout/AvatarLine';
import { NameRow } from '../../components/layout/NameRow';
import { LateNews } from '../../components/messages/LateNews';
import { MessageBody } from '../../components/messages/MessageBody';
import { PhotosWithheld } from '../../components/messages/PhotosWithheld';
import { ProfileAvatar } from '../../components/photos/ProfileAvatar';
import { useOnline } from '../../stores/useOnline';
import { formatMoment } from '../../i18n/dates';
import { PostActions } from './PostActions';

interface WallPostProps {
  message: StaffMessage;
  /** It has an administrator's menu. */
  moderated: boolean;
}

export const WallPost = memo(function WallPost({
  message,
  moderated,
}: WallPostProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const { authorName, publishedAt, submittedAt, editedAt } = message;
  const when = formatMoment(publishedAt ?? submittedAt);
  return (
    <Panel role="article">
      <NameRow
        button={
          moderated && (
            <RoundButton
              bare
              icon="dots-horizontal"
              label={t('review.more')}
              aria-expanded={isMenuOpen}
              onPress={() => setMenuOpen(!isMenuOpen)}
            />
          )
        }
      >
        <AvatarLine avatar={<ProfileAvatar name={authorName} size={42} />}>
          <AppText face="label">{authorName}</AppText>
          <AppText face="detail">
            {editedAt ? `${when} · ${t('message.edited')}` : when}
          </AppText>
        </AvatarLine>
      </NameRow>
      {isMenuOpen && !online && (
        <Notice tone="waiting" icon="wifi-off" text={t('review.connect')} />
      )}
      {isMenuOpen && (
        <PostActions message={message} onEdit={() => setMenuOpen(false)} />
      )}
      <LateNews message={message} />
      <MessageBody message={message} />
      <PhotosWithheld message={message} />
    </Panel>
  );
});
