import { convertFromWallClock, convertToWallClock, findTimeZone } from '../timeZones';

const { DateTimeFormat } = Intl;

function parseUtc(text: string) {
  return Date.parse(`${text}Z`);
}

function rejectTimeZone(unknownZone: string) {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === unknownZone) {
      throw new RangeError(`timeZone (${unknownZone}) is invalid`);
    }
    return new DateTimeFormat(locale, options);
  });
}

afterEach(() => {
  Intl.DateTimeFormat = DateTimeFormat;
});

describe('findTimeZone', () => {
  it('returns the zone at the coordinate', () => {
    expect(findTimeZone({ lat: 27.7, lon: 85.3 })).toBe('Asia/Kathmandu');
  });

  it('uses the former name of a zone on a phone that lacks the new one', () => {
    rejectTimeZone('Europe/Kyiv');
    expect(findTimeZone({ lat: 50.45, lon: 30.52 })).toBe('Europe/Kiev');
  });

  it('finds the zone of India on an iPhone that lists only its former name', () => {
    rejectTimeZone('Asia/Kolkata');
    expect(findTimeZone({ lat: 28.6, lon: 77.2 })).toBe('Asia/Calcutta');
  });

  it('returns UTC when the phone does not know the zone', () => {
    rejectTimeZone('Asia/Tokyo');
    expect(findTimeZone({ lat: 35.7, lon: 139.7 })).toBe('UTC');
  });
});

describe('convertToWallClock', () => {
  it.each([
    ['Europe/Vienna', '2027-01-09T23:00', '2027-01-10T00:00'],
    ['Europe/Vienna', '2027-07-09T10:30', '2027-07-09T12:30'],
    ['Asia/Kathmandu', '2027-01-09T00:00', '2027-01-09T05:45'],
    ['Pacific/Honolulu', '2027-01-01T05:00', '2026-12-31T19:00'],
  ])('reads the clock in %s at %s UTC as %s', (timeZone, time, expectedClock) => {
    expect(convertToWallClock(parseUtc(time), timeZone)).toBe(parseUtc(expectedClock));
  });

  it.each([
    ['Europe/Oslo', '1/9/2027, 24:30', '2027-01-09T00:30'],
    ['Europe/Rome', '1/9/2027, 12:30 AM', '2027-01-09T00:30'],
    ['Europe/Paris', '1/9/2027, 3:30 PM', '2027-01-09T15:30'],
  ])('reads another hour cycle in %s: %s', (timeZone, text, expectedClock) => {
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockReturnValue({ format: () => text } as Intl.DateTimeFormat);
    expect(convertToWallClock(0, timeZone)).toBe(parseUtc(expectedClock));
  });
});

describe('convertFromWallClock', () => {
  it.each([
    ['a time before clocks go forward', 'Europe/Vienna', '2027-03-28T01:30', '2027-03-28T00:30'],
    ['a time after clocks go forward', 'Europe/Vienna', '2027-03-28T09:00', '2027-03-28T07:00'],
    ['a skipped time', 'Europe/Vienna', '2027-03-28T02:30', '2027-03-28T01:30'],
    ['a repeated time', 'Europe/Vienna', '2027-10-31T02:30', '2027-10-31T00:30'],
    ['a time after clocks go back', 'America/Denver', '2027-11-07T09:00', '2027-11-07T16:00'],
  ])('converts %s', (_, timeZone, clock, expectedTime) => {
    expect(convertFromWallClock(parseUtc(clock), timeZone)).toBe(parseUtc(expectedTime));
  });
});
