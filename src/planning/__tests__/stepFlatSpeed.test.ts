import { getPace } from '../pace';
import { stepFlatSpeed } from '../stepFlatSpeed';

const KMH_PER_MPH = 1.609344;

describe('stepFlatSpeed', () => {
  it('raises a hiking speed by 0.2 km/h', () => {
    expect(stepFlatSpeed(getPace('hiking', {}), 1, 1)).toBe(4.4);
  });

  it.each([
    [1, 14],
    [-1, 13],
  ] as const)('steps by %d from 13.7 mph to %d mph', (direction, expectedMph) => {
    expect(stepFlatSpeed(getPace('cycling', {}), direction, KMH_PER_MPH)).toBeCloseTo(
      expectedMph * KMH_PER_MPH,
    );
  });

  it('changes the displayed speed when the current one is almost round', () => {
    expect(stepFlatSpeed(getPace('hiking', {}), -1, KMH_PER_MPH)).toBeCloseTo(2.4 * KMH_PER_MPH);
  });

  it('returns null at the limit', () => {
    expect(stepFlatSpeed(getPace('cycling', { cycling: 40 }), 1, 1)).toBeNull();
  });
});
