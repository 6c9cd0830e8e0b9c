import type { UnitSystem } from '../types/settings';

export interface Unit {
  symbol: string;
  /** The size of one unit in metres, or in metres per second for a speed. */
  size: number;
}

export type UnitSet = Record<'distance' | 'elevation' | 'speed' | 'precipitation', Unit>;

const METRES_PER_MILE = 1609.344;

export const UNITS: Record<UnitSystem, UnitSet> = {
  metric: {
    distance: { symbol: 'km', size: 1000 },
    elevation: { symbol: 'm', size: 1 },
    speed: { symbol: 'km/h', size: 1000 / 3600 },
    precipitation: { symbol: 'mm', size: 0.001 },
  },
  imperial: {
    distance: { symbol: 'mi', size: METRES_PER_MILE },
    elevation: { symbol: 'ft', size: 0.3048 },
    speed: { symbol: 'mph', size: METRES_PER_MILE / 3600 },
    precipitation: { symbol: 'in', size: 0.0254 },
  },
};
