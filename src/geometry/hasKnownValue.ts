import { computeExtent } from './computeExtent';

/** Returns whether a non-empty column holds any value other than NaN. */
export async function hasKnownValue(column: Float64Array): Promise<boolean> {
  return !Number.isNaN(column[0]) || (await computeExtent([column])) !== null;
}
