import writeWorkbook from 'write-excel-file/node';

type Rows = (string | number | boolean | Date | null)[][];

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
