import { UNITS } from '../../i18n/units';
import { computeScaleBar } from '../computeScaleBar';

// One point is 40,030,174 m / 512 / 2^zoom on the equator, and half of that at 60°.
it.each([
  { units: 'metric', lat: 0, zoom: 10, count: 5, symbol: 'km', width: 65.5 },
  { units: 'metric', lat: 60, zoom: 10, count: 2, symbol: 'km', width: 52.4 },
  { units: 'metric', lat: 0, zoom: 15, count: 100, symbol: 'm', width: 41.9 },
  { units: 'imperial', lat: 0, zoom: 10, count: 2, symbol: 'mi', width: 42.2 },
  { units: 'imperial', lat: 0, zoom: 15, count: 500, symbol: 'ft', width: 63.9 },
] as const)(
  'shows $count $symbol at latitude $lat and zoom $zoom',
  ({ units, lat, zoom, ...expected }) => {
    const { lengthM, unit, width } = computeScaleBar(
      { center: { lat, lon: 0 }, zoom },
      UNITS[units],
    );

    expect(lengthM / unit.size).toBeCloseTo(expected.count);
    expect(unit.symbol).toBe(expected.symbol);
    expect(width).toBeCloseTo(expected.width, 1);
  },
);
