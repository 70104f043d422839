export const PIN_DIGITS = 6;

const OBVIOUS = [
  // 111111, 121212, 123123
  /^(\d{1,3})\1+$/,
  // 112233, 111222, 123321
  /^(\d)\1(\d)\2(\d)\3$/,
  /^(\d)\1\1(\d)\2\2$/,
  /^(\d)(\d)(\d)\3\2\1$/,
  // 100000, 999991
  /(\d)\1{4}/,
];

/** Counting, and the lines and shapes of the pad. Any six digits in a row of these are obvious, forwards or backwards. */
const RUNS = [
  '012345678901234',
  '0246802',
  '135791',
  '147258369',
  '159753',
  '159357',
  '123654789',
  '789456123',
  '102030',
  '142536',
];

/** Whether a colleague would guess this PIN among their first tries. */
export function isObviousPin(pin: string): boolean {
  const backwards = [...pin].reverse().join('');
  return (
    OBVIOUS.some(pattern => pattern.test(pin)) ||
    RUNS.some(run => run.includes(pin) || run.includes(backwards))
  );
}
