import { createTimestampFormatter } from '../createTimestampFormatter';

it('formats times that stay in a minute, leave it and go back', () => {
  const expected = [
    '2025-12-31T23:59:00Z',
    '2025-12-31T23:59:09.001Z',
    '2025-12-31T23:59:59.999Z',
    '2026-01-01T00:00:00Z',
    '2025-12-31T23:59:10.5Z',
  ];
  const formatTimestamp = createTimestampFormatter();
  expect(expected.map(text => formatTimestamp(Date.parse(text)))).toEqual(expected);
});
