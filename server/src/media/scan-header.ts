// Some Samsung phones write a sequential JPEG whose scan header names a wrong range of coefficients.
// The range means nothing in such a file, but the decoder warns of it. Ignoring its warnings would also let damaged photos through.

const START_OF_SCAN = 0xffda;
const SEQUENTIAL_FRAMES = [0xffc0, 0xffc1];
/** The last three bytes of a sequential scan header: coefficients 0 to 63, at full precision. */
const WHOLE_RANGE = Buffer.from([0, 63, 0]);

/** A corrected copy, or null if the file does not have this fault. */
export function withCorrectScanHeader(jpeg: Buffer): Buffer | null {
  let isSequential = false;
  // After the first two bytes come segments: a marker, then a length that counts itself.
  for (let start = 2; start + 4 <= jpeg.length;) {
    const marker = jpeg.readUInt16BE(start);
    const end = start + 2 + jpeg.readUInt16BE(start + 2);
    if (marker < 0xff00) return null;
    isSequential ||= SEQUENTIAL_FRAMES.includes(marker);
    if (marker === START_OF_SCAN) {
      const range = end - WHOLE_RANGE.length;
      if (!isSequential || jpeg.subarray(range, end).equals(WHOLE_RANGE))
        return null;
      return Buffer.concat([
        jpeg.subarray(0, range),
        WHOLE_RANGE,
        jpeg.subarray(end),
      ]);
    }
    start = end;
  }
  return null;
}
