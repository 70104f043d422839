import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isCutShort, kindOf } from '../../../src/services/photos/file-bytes';

const read = (path: string) => readFileSync(join(__dirname, path));
const raw = (text: string) => Buffer.from(text, 'latin1');

const JPEG = read('../../samples/format-1/tulips.jpg');
const PNG = read('../../../src/assets/mark.png');
const HEIC = raw('\0\0\0\x18ftypheic');
const WEBP = raw('RIFF\0\0\0\0WEBP');

const withHeader = (header: Buffer) =>
  Buffer.concat([JPEG.subarray(0, 2), header, JPEG.subarray(2)]);

function thumbnailHeader() {
  const start = raw('\xff\xe1..');
  start.writeUInt16BE(JPEG.length + 2, 2);
  return Buffer.concat([start, JPEG]);
}

describe.each([
  ['a JPEG', JPEG],
  ['a JPEG with a thumbnail', withHeader(thumbnailHeader())],
  ['a JPEG with padding', withHeader(raw('\xff\xff\xff'))],
])('%s', (_name, bytes) => {
  test('is whole, also with a motion photo’s film after it', () => {
    expect(isCutShort(bytes)).toBe(false);
    expect(isCutShort(Buffer.concat([bytes, raw('ftypmp42')]))).toBe(false);
  });

  test('is cut short wherever it is cut', () => {
    const lengths = [...bytes.keys()].slice(2);
    expect(lengths.filter(end => !isCutShort(bytes.subarray(0, end)))).toEqual(
      [],
    );
  });
});

test('a PNG is cut short without its last chunk', () => {
  expect(isCutShort(PNG)).toBe(false);
  expect(isCutShort(PNG.subarray(0, -12))).toBe(true);
});

test('other formats are left to the decoder', () => {
  expect([HEIC, WEBP].map(isCutShort)).toEqual([false, false]);
});

test('a file’s kind is told by its bytes', () => {
  expect(
    [JPEG, HEIC, raw('\0\0\0\x18ftypmif1'), PNG, WEBP].map(kindOf),
  ).toEqual(['jpeg', 'heic', 'heic', 'other', 'other']);
});

test('of a whole JPEG, only the headers and the end are read', () => {
  const large = Buffer.concat([
    JPEG.subarray(0, -2),
    Buffer.alloc(100_000),
    JPEG.subarray(-2),
  ]);
  let reads = 0;
  const counted = new Proxy(large, {
    get: (bytes, key) => (reads++, bytes[key]),
  });
  expect(isCutShort(counted)).toBe(false);
  expect(reads).toBeLessThan(200);
});
