import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/basics/ActionButton';
import { AppText } from '../../components/basics/AppText';
import { Notice } from '../../components/basics/Notice';
import { Panel } from '../../components/basics/Panel';
import { MessageText } from '../../components/messages/MessageBody';
import { LastErrorNotice } from '../../components/messages/OutboxNotices';
import { RecipientLine } from '../../components/messages/RecipientLine';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { outboxPhotos } from '../../components/photos/shown-photos';
import { useNow } from '../../hooks/useNow';
import { formatAgo } from '../../i18n/dates';
import { photoUrisOf } from '../../services/account/colleagues';
import type { OutboxItem } from '../../services/outbox/item';
import { thisPhone } from '../../services/account/this-phone';

interface StuckMessageProps {
  item: OutboxItem;
  onMove(): unknown;
}

/** The files are in the author's folder, which the administrator's own outbox cannot reach. */
async function photosOf({ id, authorId, content }: OutboxItem) {
  const uris = await thisPhone.withColleague(authorId, (colleague, admin) =>
    photoUrisOf(colleague, admin, id),
  );
  return outboxPhotos(content.photos).map((photo, index) => {
    const uri = uris[index];
    return uri ? { ...photo, source: { uri } } : photo;
  });
}

export function StuckMessage({ item, onMove }: StuckMessageProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { data: photos = [] } = useQuery({
    queryKey: ['stuck-message', item.id],
    queryFn: () => photosOf(item),
  });

  return (
    <Panel role="article">
      <RecipientLine setting={item} recipient={item.recipient}>
        <AppText face="detail">{formatAgo(item.createdAt, now)}</AppText>
      </RecipientLine>
      <MessageText content={item.content} />
      <PhotoGrid small photos={photos} />
      {item.status === 'rejected' && item.lastError !== 'signed_out' ? (
        <LastErrorNotice item={item} />
      ) : (
        <Notice tone="waiting" text={t('colleagues.signInEnded')} />
      )}
      <ActionButton
        guarded
        look="soft"
        label={t('colleagues.move')}
        onPress={onMove}
      />
    </Panel>
  );
}
