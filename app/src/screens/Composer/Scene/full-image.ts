import { photoUri } from '../../../queries/photos';
import type { Session } from '../../../services/account/session';
import type { LocalImage } from '../../../services/device/ports';
import { Failure } from '../../../services/failure';
import type { ContentPhoto } from '../../../services/outbox/content';
import type { Composition } from '../Form/types';

/** An attached photo at its full size, as a scene needs it. One that is on the server is fetched. */
export async function fullImage(
  session: Session,
  { sourceOf }: Composition,
  photo: ContentPhoto,
): Promise<LocalImage> {
  const uri = await photoUri(session, sourceOf(photo), 'full');
  if (!uri) throw new Failure('photo_lost');
  return { uri, width: photo.width, height: photo.height };
}
