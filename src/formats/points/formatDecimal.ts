/** JavaScript writes a number with an exponent when its magnitude is outside this range. */
const MIN_PLAIN_MAGNITUDE = 1e-6;
const MAX_PLAIN_MAGNITUDE = 1e21;

/** Returns the digits that identify a finite value, without the exponent that XML forbids. */
export function formatDecimal(value: number): string {
  const magnitude = value < 0 ? -value : value;
  if (magnitude < MIN_PLAIN_MAGNITUDE && magnitude > 0) {
    return value.toFixed(20).replace(/\.?0+$/, '');
  }
  return magnitude < MAX_PLAIN_MAGNITUDE ? `${value}` : BigInt(value).toString();
}
