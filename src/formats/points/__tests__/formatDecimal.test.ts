import { formatDecimal } from '../formatDecimal';

it.each([
  [47.123456789012, '47.123456789012'],
  [-11.5, '-11.5'],
  [1200, '1200'],
  [-0, '0'],
  [1e-7, '0.0000001'],
  [-2.5e-9, '-0.0000000025'],
  [5e-324, '0'],
])('formats %d as %s', (value, expected) => {
  expect(formatDecimal(value)).toBe(expected);
});
