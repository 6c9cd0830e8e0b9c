import { createFormatter } from '../../../i18n/createFormatter';
import type { RouteStats } from '../../../types/route';
import type { UnitSystem } from '../../../types/settings';
import { createPlot, type AxisTick } from '../createPlot';

function buildPlot(units: UnitSystem, stats: Partial<RouteStats> = {}) {
  const formatter = createFormatter({ locale: 'en', units, tempUnit: 'C', uses24HourClock: true });
  return createPlot(
    { distanceM: 65_700, minEleM: 909, maxEleM: 1789, ...stats } as RouteStats,
    300,
    120,
    formatter,
  );
}

function joinLabels(ticks: AxisTick[]) {
  return ticks.map(tick => tick.label.replace(/\s/, '')).join(' ');
}

it('labels the distance axis in round kilometres', () => {
  expect(joinLabels(buildPlot('metric').distanceTicks)).toBe('0 20km 40km 60km');
});

it('labels the distance axis in round miles', () => {
  expect(joinLabels(buildPlot('imperial').distanceTicks)).toBe('0 10mi 20mi 30mi 40mi');
});

it('adds decimals for a short route', () => {
  expect(joinLabels(buildPlot('metric', { distanceM: 700 }).distanceTicks)).toBe(
    '0 0.2km 0.4km 0.6km',
  );
});

it('labels the elevation axis in round feet', () => {
  expect(joinLabels(buildPlot('imperial').elevationTicks)).toBe('3,000 4,000 5,000 6,000');
});

it('spreads the elevations over most of the height', () => {
  const { elevationScale } = buildPlot('metric', { minEleM: 530, maxEleM: 1530 });

  expect(elevationScale(530) - elevationScale(1530)).toBeCloseTo(100);
});

it('does not stretch a flat route over the full height', () => {
  expect(joinLabels(buildPlot('metric', { minEleM: 10, maxEleM: 11 }).elevationTicks)).toBe(
    '20 40 60',
  );
});
