import type { Inspection } from './inspectFile';

function getTolerance(key: string, expectedValue: number): number {
  switch (key) {
    case 'distanceM':
    case 'durationS':
      return 1;
    case 'minEleM':
    case 'maxEleM':
      return 0.1;
    case 'gainM':
    case 'lossM':
      return Math.max(4, expectedValue * 0.01);
    default:
      return 0;
  }
}

/** Describes each key of expected whose value in actual is outside that key's tolerance. */
export function listMismatches(expected: Inspection, actual: Inspection): string[] {
  if ('error' in actual && !('error' in expected)) {
    return [`unexpected error "${actual.error}"`];
  }
  return Object.entries(expected).flatMap(([key, expectedValue]) => {
    const value = actual[key];
    const isMatch =
      typeof value === 'number' && typeof expectedValue === 'number'
        ? Math.abs(value - expectedValue) <= getTolerance(key, expectedValue)
        : JSON.stringify(value) === JSON.stringify(expectedValue);
    return isMatch ? [] : [`${key} is ${value}, expected ${expectedValue}`];
  });
}
