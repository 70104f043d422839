const NUL_OR_HALF_A_PAIR = /[\0\p{Cs}]/u;

/** False for what PostgreSQL refuses (NUL) or UTF-8 cannot carry (half a surrogate pair). */
export const isStorableText = (text: string): boolean =>
  !NUL_OR_HALF_A_PAIR.test(text);
