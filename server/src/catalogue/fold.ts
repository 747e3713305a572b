/** Letters that no accent can be stripped from. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
};

/** The words of a name or query, without case, accents or punctuation. */
export function foldWords(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’ʻʼ]/gu, '')
    .replace(/[ßæœøłđðþıħ]/g, (letter) => PLAIN_LETTERS[letter]!);
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** How a name may be typed: München as munchen or muenchen, St Ives as saint ives, and the reverse. */
export function spellingsOf(name: string): string[][] {
  const words = foldWords(name);
  const umlautsSpelt = foldWords(name.normalize('NFD').replace(/([aou])\u0308/gi, '$1e'));
  const swapped = words.map((word) => (word === 'st' ? 'saint' : word === 'saint' ? 'st' : word));
  return [words, umlautsSpelt, swapped];
}
