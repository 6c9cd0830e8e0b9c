export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns the value at `fraction` (0 to 1) of the way from start to end. */
export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}
