import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeWorkbook from 'write-excel-file/node';

type Formatted = { value: number; format: string };
type Rows = (string | number | boolean | Date | Formatted | null)[][];

/** An .xlsx file with these sheets. `rewrite` changes each sheet's XML, for what the writer does not offer. */
export function workbook(
  sheets: Record<string, Rows>,
  rewrite = (xml: string) => xml,
): Promise<Buffer> {
  const transform = { 'xl/worksheets/sheet{id}.xml': { transform: rewrite } };
  return writeWorkbook(
    Object.entries(sheets).map(([sheet, data]) => ({
      sheet,
      data,
      dateFormat: 'dd/mm/yyyy',
    })),
    { features: [{ files: { transform } }] },
  ).toBuffer();
}

/** A copy of a workbook with one of its XML files changed. */
export function withPart(
  file: Buffer,
  name: string,
  rewrite: (xml: string) => string,
) {
  const parts = unzipSync(file);
  parts[name] = strToU8(rewrite(strFromU8(parts[name])));
  return Buffer.from(zipSync(parts, { level: 1 }));
}
