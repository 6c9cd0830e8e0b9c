const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;

/** Five decimals are about one metre. The decimal point is the one that other map apps accept. */
export function formatDegrees(degrees: number): string {
  return degrees.toFixed(5);
}

/** Accepts a decimal comma, a typographic minus and a degree sign. Returns NaN for other text. */
export function parseDegrees(text: string): number {
  const normalized = text.replace(',', '.').replace(/[−–]/, '-').trim().replace(/°$/, '');
  return DECIMAL_PATTERN.test(normalized) ? Number(normalized) : NaN;
}
