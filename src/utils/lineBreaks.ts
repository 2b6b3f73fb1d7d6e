const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

/** Keeps a short phrase, such as a date or a range of years, on one line. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, NO_BREAK_SPACE).replace(/–/g, `–${WORD_JOINER}`);
}
