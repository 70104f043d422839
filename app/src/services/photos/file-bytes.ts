// What the bytes of an image file say before it is decoded.

const startsWith = (bytes: Uint8Array, text: string, at = 0): boolean =>
  [...text].every((char, index) => bytes[at + index] === char.charCodeAt(0));

function contains(bytes: Uint8Array, text: string, from: number): boolean {
  const first = text.charCodeAt(0);
  for (let at = bytes.indexOf(first, from); at >= 0;) {
    if (startsWith(bytes, text, at)) return true;
    at = bytes.indexOf(first, at + 1);
  }
  return false;
}

const isJpeg = (bytes: Uint8Array) => startsWith(bytes, '\xff\xd8');

/** JPEG and HEIC, the formats of cameras, are taken as opaque. */
export const mayBeTransparent = (bytes: Uint8Array): boolean =>
  !isJpeg(bytes) && !startsWith(bytes, 'ftyphei', 4);

const START_OF_SCAN = 0xda;

/** Phones decode half a JPEG or PNG without complaint and leave the rest grey, so look for its end. */
export function isCutShort(bytes: Uint8Array): boolean {
  if (startsWith(bytes, '\x89PNG')) return !contains(bytes, 'IEND', 0);
  if (!isJpeg(bytes)) return false;
  // The headers may hold a whole thumbnail, with an end mark of its own.
  let at = 2;
  while (bytes[at] === 0xff && bytes[at + 1] !== START_OF_SCAN) {
    const isPadding = bytes[at + 1] === 0xff;
    at += isPadding ? 1 : 2 + (bytes[at + 2] ?? 0) * 256 + (bytes[at + 3] ?? 0);
  }
  return !contains(bytes, '\xff\xd9', at);
}
