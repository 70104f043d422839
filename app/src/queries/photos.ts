import type { PhotoSize } from '@care/contract';
import { useQuery } from '@tanstack/react-query';
import type { Session } from '../services/account/session';
import { device } from '../services/device';
import { Failure, failureCode, suggestsOutage } from '../services/failure';
import type { PhotoSource } from '../types/photos';
import { useSession } from '../stores/signed-in';

const PHOTO_QUERY = {
  // A photo never changes.
  staleTime: Infinity,
  // One lost reply should not leave a gap until the next poll.
  retry: (earlierFailures: number, error: unknown) =>
    earlierFailures === 0 &&
    suggestsOutage(failureCode(error)) &&
    device.reachability.connection !== 'none' &&
    !device.reachability.outage,
} as const;

/** A local address for a photo, or null when its file is gone. */
export async function photoUri(
  { photos, outbox }: Session,
  source: PhotoSource,
  size: PhotoSize,
  signal?: AbortSignal,
): Promise<string | null> {
  if ('uri' in source) return source.uri;
  return 'file' in source
    ? outbox.photoUri(source.file)
    : photos.uri(source.settingId, source.url, size, signal);
}

/** What is quickest to show while `size` loads. Before the full photo, that is the largest copy on the device. */
async function previewUri(
  session: Session,
  source: PhotoSource,
  beforeFull: boolean,
): Promise<string> {
  const cached =
    beforeFull && 'url' in source
      ? await session.photos.largestCached(source.settingId, source.url)
      : null;
  const uri = cached ?? (await photoUri(session, source, 'thumb'));
  if (!uri) throw new Failure('photo_lost');
  return uri;
}

interface LoadedPhoto {
  /** Local addresses of what has loaded, the sharpest last. */
  uris: string[];
  /** Why the wanted size has not loaded, or null. */
  error: unknown;
}

/** Loads a preview and then the wanted size. */
export function usePhoto(source: PhotoSource, size: PhotoSize): LoadedPhoto {
  const session = useSession();
  const isOnServer = 'url' in source;
  const beforeFull = isOnServer && size === 'full';

  const preview = useQuery({
    ...PHOTO_QUERY,
    queryKey: ['photo', source, 'preview', beforeFull],
    queryFn: () => previewUri(session, source, beforeFull),
  });
  const sharp = useQuery({
    ...PHOTO_QUERY,
    queryKey: ['photo', source, size],
    queryFn: ({ signal }) => photoUri(session, source, size, signal),
    enabled: isOnServer && size !== 'thumb' && !preview.isPending,
  });

  return {
    uris: [...new Set([preview.data, sharp.data])].filter(
      uri => typeof uri === 'string',
    ),
    error: sharp.data ? null : (sharp.error ?? preview.error),
  };
}
