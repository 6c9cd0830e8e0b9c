import type { Activity } from './route';

export type UnitSystem = 'metric' | 'imperial';
export type TemperatureUnit = 'C' | 'F';
export type MapStyleId = 'streets' | 'topo' | 'imagery' | 'darkgray';

export interface Settings {
  units: UnitSystem;
  defaultMapStyle: MapStyleId;
  tempUnit: TemperatureUnit;
  /** The flat-ground speeds that the user changed from their defaults. */
  flatSpeedsKmh: Partial<Record<Activity, number>>;
}
