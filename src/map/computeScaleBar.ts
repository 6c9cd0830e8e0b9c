import type { Unit, UnitSet } from '../i18n/units';
import type { MapCamera } from './MapViewProps';
import { computeMetresPerPoint } from './mercator';

const MAX_BAR_WIDTH = 72;

interface ScaleBar {
  lengthM: number;
  unit: Unit;
  width: number;
}

/** Returns the longest bar of 1, 2 or 5 times a power of ten units that fits MAX_BAR_WIDTH. */
export function computeScaleBar(camera: MapCamera, units: UnitSet): ScaleBar {
  const metresPerPoint = computeMetresPerPoint(camera);
  const maxLengthM = MAX_BAR_WIDTH * metresPerPoint;
  const unit = maxLengthM >= units.distance.size ? units.distance : units.elevation;
  const maxCount = maxLengthM / unit.size;
  const magnitude = 10 ** Math.floor(Math.log10(maxCount));
  const factor = [5, 2].find(candidate => candidate * magnitude <= maxCount) ?? 1;
  const lengthM = factor * magnitude * unit.size;
  return { lengthM, unit, width: lengthM / metresPerPoint };
}
