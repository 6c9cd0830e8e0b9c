import { computeSpeedKmh, getPace } from '../pace';

describe('getPace', () => {
  it('treats an unknown activity as hiking', () => {
    expect(getPace('unknown', {})).toEqual({ activity: 'hiking', flatSpeedKmh: 4.2 });
  });

  it('uses the saved speed of that activity alone', () => {
    expect(getPace('cycling', { cycling: 28, hiking: 3 }).flatSpeedKmh).toBe(28);
  });
});

describe('computeSpeedKmh', () => {
  // At 10% the polynomial is the sum of its coefficients, and at -10% their alternating sum.
  it.each([
    [0, 14.271],
    [10, 19.9987],
    [-10, 14.2086],
    [40, 68],
    [-50, 45],
  ])('hikes a kilometre at %d percent in %d minutes', (gradePercent, expectedMinutes) => {
    expect(60 / computeSpeedKmh(getPace('hiking', {}), gradePercent)).toBeCloseTo(
      expectedMinutes,
      3,
    );
  });

  it('halves a hiking time at twice the flat speed', () => {
    expect(60 / computeSpeedKmh(getPace('hiking', { hiking: 8.4 }), 40)).toBeCloseTo(34);
  });

  it.each([
    ['running', 0, 10],
    ['running', 10, 5.58],
    ['running', -10, 10],
    ['cycling', 0, 22],
    ['cycling', 7, 11],
    ['cycling', 14, 4.4],
    ['cycling', -5, 33],
    ['cycling', -12, 40],
    ['travel', 15, 50],
  ] as const)(
    'gives %s at %d percent a speed of %d km/h',
    (activity, gradePercent, expectedKmh) => {
      expect(computeSpeedKmh(getPace(activity, {}), gradePercent)).toBeCloseTo(expectedKmh);
    },
  );
});
