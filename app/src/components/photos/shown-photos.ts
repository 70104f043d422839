import { photoUrlOf, type MediaRef } from '@care/contract';
import type { ContentPhoto } from '../../services/outbox/content';
import type { ShownPhoto } from '../../types/photos';

export const serverPhotos = (
  settingId: string,
  media: readonly MediaRef[],
): ShownPhoto[] =>
  media.map(({ path, ...photo }) => ({
    ...photo,
    key: path,
    source: { settingId, url: photoUrlOf(path) },
  }));

export const outboxPhotos = (photos: readonly ContentPhoto[]): ShownPhoto[] =>
  photos.map(({ file, width, height, isCollage }) => ({
    key: file,
    source: { file },
    width,
    height,
    isCollage,
  }));
