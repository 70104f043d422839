import type { PhotoSize } from '@care/contract';
import { useQuery } from '@tanstack/react-query';
import type { Session } from '../services/account/session';
import type { PhotoSource } from '../types/photos';
import { useSession } from './useSignedIn';

/** A local address for a photo, or null when its file is gone. */
export async function photoUri(
  { photos, outbox }: Session,
  source: PhotoSource,
  size: PhotoSize,
): Promise<string | null> {
  if ('uri' in source) return source.uri;
  return 'file' in source
    ? outbox.photoUri(source.file)
    : photos.uri(source.settingId, source.url, size);
}

/** Undefined while the photo loads, null when it cannot be had. */
export function usePhotoUri(
  source: PhotoSource,
  size: PhotoSize,
): string | null | undefined {
  const session = useSession();
  const { data, isError } = useQuery({
    queryKey: ['photo', source, size],
    queryFn: () => photoUri(session, source, size),
  });
  return data ?? (isError ? null : data);
}
