const MAX_LETTERS = 60;

/** A notice's second line. Quote only its reader's own words, which are erased with its reader. */
export function about(words: string): { about?: string } {
  const letters = [...words.replace(/\s+/g, ' ')];
  if (letters.length === 0) return {};
  return {
    about: letters.slice(0, MAX_LETTERS).join('') + (letters.length > MAX_LETTERS ? '…' : ''),
  };
}
