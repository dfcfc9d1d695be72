/** Splits text into lowercase words without accents. Fractions and decimals such as 1/2 and 2.50 stay whole. */
export function getSearchWords(text: string): string[] {
  const unaccentedText = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return unaccentedText.toLowerCase().match(/\d+(?:[./]\d+)*|\p{L}+/gu) ?? [];
}

/** True when every query word is a prefix of some word, in any order. */
export function matchesWordPrefixes(words: readonly string[], queryWords: readonly string[]): boolean {
  return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
}
