// What the bytes of an image file say before it is decoded.

const startsWith = (bytes: Uint8Array, text: string, at = 0): boolean =>
  [...text].every((char, index) => bytes[at + index] === char.charCodeAt(0));

/** Searches from the end, where a whole file has its mark: a phone takes a fifth of a second to scan 12 MB. */
function contains(bytes: Uint8Array, text: string, from: number): boolean {
  const first = text.charCodeAt(0);
  for (let at = bytes.length - text.length; at >= from; at--)
    if (bytes[at] === first && startsWith(bytes, text, at)) return true;
  return false;
}

const isJpeg = (bytes: Uint8Array) => startsWith(bytes, '\xff\xd8');

const HEIC_BRANDS = ['heic', 'heix', 'hevc', 'hevx', 'mif1', 'msf1'];

/** JPEG and HEIC, the formats of cameras, are taken as opaque. Any other may be transparent. */
export type ImageKind = 'jpeg' | 'heic' | 'other';

export function kindOf(bytes: Uint8Array): ImageKind {
  if (isJpeg(bytes)) return 'jpeg';
  return HEIC_BRANDS.some(brand => startsWith(bytes, `ftyp${brand}`, 4))
    ? 'heic'
    : 'other';
}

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
