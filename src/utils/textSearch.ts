/** Ignores letter case, Latin accents, character width and the shape of apostrophes. */
function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\u2019/g, "'")
    .toLowerCase();
}

/** Returns a predicate for texts that contain every word of `query`. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const words = foldSearchText(query).split(/\s+/).filter(Boolean);
  return (text) => {
    const foldedText = foldSearchText(text);
    return words.every((word) => foldedText.includes(word));
  };
}

/** Returns a predicate for texts that contain the words of `query` in a row. */
export function createPhraseMatcher(query: string): (text: string) => boolean {
  const phrase = foldSearchText(query).trim().replace(/\s+/g, ' ');
  return (text) => foldSearchText(text).includes(phrase);
}
