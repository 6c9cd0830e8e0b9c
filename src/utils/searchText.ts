/** Letters and punctuation that Unicode normalization leaves as they are. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
};
const REPLACED_CHARACTER = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const COMBINING_ACCENT = /[\u0300-\u036f]/g;

/** Returns text in lower case and without accents: "Hinterriß Hütte" becomes "hinterriss hutte". */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENT, '')
    .replace(REPLACED_CHARACTER, character => REPLACEMENTS[character]);
}

/** Returns a predicate for text that contains every word of query. A blank query matches all. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return () => true;
  }
  return text => {
    const normalizedText = normalizeSearchText(text);
    return words.every(word => normalizedText.includes(word));
  };
}
