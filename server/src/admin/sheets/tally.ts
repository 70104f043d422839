import { counted } from '../terminal';

/** The last line of a sheet's import. `absent` counts stored people who are not in the file. */
export const tally = (
  {
    rows,
    added,
    changed,
    absent,
  }: Record<'rows' | 'added' | 'changed' | 'absent', number>,
  noun: string,
): string =>
  `${counted(rows, 'row')}: ${added} new, ${changed} changed, ${rows - added - changed} unchanged. ${counted(absent, noun)} not in the file.`;
