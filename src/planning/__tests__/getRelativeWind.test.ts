import { getRelativeWind } from '../getRelativeWind';

describe('getRelativeWind', () => {
  it.each([
    [0, 0, 'headwind'],
    [350, 20, 'headwind'],
    [45, 0, 'headwind'],
    [46, 0, 'crosswind'],
    [134, 0, 'crosswind'],
    [135, 0, 'tailwind'],
    [270, 0, 'crosswind'],
    [90, 0, 'crosswind'],
    [270, 90, 'tailwind'],
    [10, 200, 'tailwind'],
  ])(
    'classifies wind from %d° on a heading of %d° as %s',
    (windDirectionDeg, headingDeg, expectedWind) => {
      expect(getRelativeWind(windDirectionDeg, headingDeg)).toBe(expectedWind);
    },
  );
});
