import { arePhotosWithheld, type StaffMessage } from '@care/contract';
import { useTranslation } from 'react-i18next';
import { Notice } from '../basics/Notice';

/** Says so when staff see photos on a post that its family does not. */
export function PhotosWithheld({ message }: { message: StaffMessage }) {
  const { t } = useTranslation();
  if (!arePhotosWithheld(message)) return null;
  const text = t(
    message.text.trim() ? 'review.photosWithheld' : 'review.postWithheld',
  );
  return <Notice tone="quiet" icon="eye-off-outline" text={text} />;
}
