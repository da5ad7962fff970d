/** Joins `text` with non-breaking spaces, so that a sentence wraps around it. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
