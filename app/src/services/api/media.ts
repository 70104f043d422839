import type { PhotoSize, UploadedPhoto } from '@care/contract';
import type { UploadPart } from '../device/ports';
import { carries, type RequestControl, type Send } from './request';

export function mediaRoutes(send: Send) {
  return {
    upload(settingId: string, part: UploadPart, control?: RequestControl) {
      const body = new FormData();
      // React Native's FormData also takes a file reference, which the DOM's type does not know.
      body.append('file', part as Blob);
      return send<UploadedPhoto>({
        method: 'POST',
        path: '/media',
        settingId,
        body,
        ...control,
        isOurs: carries('path', 'width', 'height'),
      });
    },

    async download(
      settingId: string,
      photoUrl: string,
      size: PhotoSize,
      signal?: AbortSignal,
    ) {
      const bytes = await send<ArrayBuffer>({
        method: 'GET',
        path: photoUrl,
        query: size === 'full' ? undefined : { size },
        settingId,
        binary: true,
        signal,
        isOurs: ({ headers }) => headers['content-type'] === 'image/jpeg',
      });
      return new Uint8Array(bytes);
    },
  };
}
