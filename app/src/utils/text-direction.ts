/** Hebrew, Arabic and the scripts stored beside them. */
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export interface Passage {
  text: string;
  isRightToLeft: boolean;
}

/** Groups neighbouring paragraphs that run the same way. A paragraph's first letter decides, and one without letters follows the one before. */
export function passagesOf(text: string): Passage[] {
  const passages: Passage[] = [];
  for (const paragraph of text.split('\n')) {
    const last = passages.at(-1);
    const [letter] = /\p{L}/u.exec(paragraph) ?? [];
    const isRightToLeft = letter
      ? RIGHT_TO_LEFT.test(letter)
      : !!last?.isRightToLeft;
    if (last?.isRightToLeft === isRightToLeft) last.text += `\n${paragraph}`;
    else passages.push({ text: paragraph, isRightToLeft });
  }
  return passages;
}
