import { createFormatter, type FormatterOptions } from '../createFormatter';

function buildFormatter(options: Partial<FormatterOptions> = {}) {
  return createFormatter({
    locale: 'en-GB',
    units: 'metric',
    tempUnit: 'C',
    uses24HourClock: true,
    ...options,
  });
}

function normalizeSpaces(text: string) {
  return text.replace(/\s/g, ' ');
}

it.each([
  [0, '0 km'],
  [1000, '1.00 km'],
  [9996, '10.0 km'],
  [19_540, '19.5 km'],
  [999_960, '1,000 km'],
  [1_204_000, '1,204 km'],
])('formats a distance of %d m as %s', (distanceM, expectedText) => {
  expect(normalizeSpaces(buildFormatter().formatDistance(distanceM))).toBe(expectedText);
});

it.each([
  [null, '—'],
  [21, '21 s'],
  [600, '10 min'],
  [3590, '1 h'],
  [29_520, '8 h 12 min'],
  [273_600, '3 d 4 h'],
])('formats a duration of %s s as %s', (durationS, expectedText) => {
  expect(normalizeSpaces(buildFormatter().formatDuration(durationS))).toBe(expectedText);
});

it.each([
  [11.84, '+11.8%'],
  [-4, '-4.0%'],
  [-0.01, '0.0%'],
])('formats a grade of %d as %s', (gradePercent, expectedText) => {
  expect(buildFormatter().formatGrade(gradePercent)).toBe(expectedText);
});

it('formats imperial distances in miles', () => {
  expect(normalizeSpaces(buildFormatter({ units: 'imperial' }).formatDistance(42_195))).toBe(
    '26.2 mi',
  );
});

it('formats imperial elevations in feet', () => {
  expect(normalizeSpaces(buildFormatter({ units: 'imperial' }).formatElevation(8848))).toBe(
    '29,029 ft',
  );
});

it('converts temperatures to Fahrenheit', () => {
  expect(buildFormatter({ tempUnit: 'F' }).formatTemperature(20)).toBe('68°');
});

it("uses the locale's decimal separator", () => {
  expect(normalizeSpaces(buildFormatter({ locale: 'pt-BR' }).formatDistance(19_540))).toBe(
    '19,5 km',
  );
});

it('formats a time in the given time zone', () => {
  expect(buildFormatter().formatTime(Date.parse('2026-06-01T00:05:00Z'), 'Asia/Tokyo')).toBe(
    '09:05',
  );
});
