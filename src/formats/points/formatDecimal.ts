/** JavaScript writes a number of smaller magnitude with an exponent. */
const MIN_PLAIN_MAGNITUDE = 1e-6;

/** Returns the digits of a coordinate or elevation, without the exponent that xsd:decimal forbids. */
export function formatDecimal(value: number): string {
  const magnitude = value < 0 ? -value : value;
  return magnitude < MIN_PLAIN_MAGNITUDE && magnitude > 0
    ? value.toFixed(20).replace(/\.?0+$/, '')
    : `${value}`;
}
