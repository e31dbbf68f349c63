/** Whether a font with these ranges of code points has every letter of the text. */
export function coversLetters(ranges: readonly number[][], text: string): boolean {
  for (const [letter] of text.matchAll(/(?![a-zA-Z])\p{L}/gu)) {
    const code = letter.codePointAt(0) ?? 0;
    if (!ranges.some(([first, last]) => code >= first && code <= last)) return false;
  }
  return true;
}
