import { parseDegrees } from '../degrees';

it.each([
  ['47.5', 47.5],
  ['47,5', 47.5],
  ['-33,9', -33.9],
  ['−33.9', -33.9],
  [' 11.4° ', 11.4],
])('parses "%s"', (text, expectedDegrees) => {
  expect(parseDegrees(text)).toBe(expectedDegrees);
});

it.each(['', '-', 'north', '0x10', '1e1', '47.5, 11.4', '4°30'])('rejects "%s"', text => {
  expect(parseDegrees(text)).toBeNaN();
});
