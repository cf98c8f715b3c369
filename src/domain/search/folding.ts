/** Letters whose stroke or ligature Unicode does not split off as an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
  '’': "'",
};

const UNPLAIN = new RegExp(`[\\u0300-\\u036f${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Drops case and accents, so that "Łódź" and "lodz" compare equal. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(UNPLAIN, (letter) => PLAIN_LETTERS[letter] ?? '');
}

export function wordsOf(text: string): string[] {
  return fold(text)
    .split(/[\s,.;:!?()"/&+–—-]+/)
    .filter(Boolean);
}
