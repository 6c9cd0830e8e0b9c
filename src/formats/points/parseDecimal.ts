/** Accepts a decimal comma, and returns NaN for blank text, which Number reads as 0. */
export function parseDecimal(text: string | undefined): number {
  if (!text) {
    return NaN;
  }
  return +text || (text.trim() === '' ? NaN : +text.replace(',', '.'));
}
