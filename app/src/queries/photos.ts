import type { PhotoSize } from '@care/contract';
import { useQuery, type Query } from '@tanstack/react-query';
import type { Session } from '../services/account/session';
import { Failure, failureCode, isRefusal } from '../services/failure';
import type { PhotoSource } from '../types/photos';
import { useOnline } from '../stores/useOnline';
import { useSession } from '../stores/signed-in';

const RETRY_INTERVAL = 3000;
/** The operator may yet bring back a file that the server has lost. */
const RETRY_INTERVAL_AFTER_REFUSAL = 30_000;

/** A photo never changes, and the device may have it while there is no network. */
const PHOTO_QUERY = {
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: 0,
  retry: false,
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

/** Loads a preview and then the wanted size. While online, what failed is fetched again. */
export function usePhoto(source: PhotoSource, size: PhotoSize): LoadedPhoto {
  const session = useSession();
  const online = useOnline();
  const isOnServer = 'url' in source;
  const beforeFull = isOnServer && size === 'full';
  const refetchInterval = ({ state }: Pick<Query, 'state'>) =>
    isOnServer &&
    online &&
    state.status === 'error' &&
    (isRefusal(failureCode(state.error))
      ? RETRY_INTERVAL_AFTER_REFUSAL
      : RETRY_INTERVAL);

  const preview = useQuery({
    ...PHOTO_QUERY,
    queryKey: ['photo', source, 'preview', beforeFull],
    queryFn: () => previewUri(session, source, beforeFull),
    refetchInterval,
  });
  const sharp = useQuery({
    ...PHOTO_QUERY,
    queryKey: ['photo', source, size],
    queryFn: ({ signal }) => photoUri(session, source, size, signal),
    enabled: isOnServer && size !== 'thumb' && !preview.isPending,
    refetchInterval,
  });

  return {
    uris: [...new Set([preview.data, sharp.data])].filter(
      uri => typeof uri === 'string',
    ),
    error: sharp.data ? null : (sharp.error ?? preview.error),
  };
}
