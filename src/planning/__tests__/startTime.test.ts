import { getDefaultStartMs, getEarliestStartMs, getUpcomingStartMs } from '../startTime';

describe('start times', () => {
  const nowMs = Date.parse('2027-06-12T10:07Z');

  it('keeps a saved start that is still to come', () => {
    expect(getUpcomingStartMs('2027-06-12T10:15:00Z', nowMs)).toBe(Date.parse('2027-06-12T10:15Z'));
  });

  it('ignores a saved start that has passed', () => {
    expect(getUpcomingStartMs('2027-06-12T10:00:00Z', nowMs)).toBeNull();
  });

  it.each([
    ['America/Denver', '2027-06-12T15:00Z'],
    ['Europe/Vienna', '2027-06-13T07:00Z'],
  ])('suggests the next 09:00 in %s', (timeZone, expectedTime) => {
    expect(getDefaultStartMs(nowMs, timeZone)).toBe(Date.parse(expectedTime));
  });

  it('allows no start before the next quarter of an hour', () => {
    expect(getEarliestStartMs(nowMs)).toBe(Date.parse('2027-06-12T10:15Z'));
  });
});
