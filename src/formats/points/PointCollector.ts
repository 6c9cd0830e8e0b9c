import type { PointColumns } from '../../types/geometry';
import type { WaypointDraft } from '../../types/route';
import { assertWithinCapacity } from '../assertWithinCapacity';
import { parseDecimal } from './parseDecimal';
import { parseTimestamp } from './parseTimestamp';

const INITIAL_CAPACITY = 4;
/** Below the deepest ocean trench, and above any orbit that KML shows. */
const MIN_ELEVATION_M = -11_000;
const MAX_ELEVATION_M = 1e9;

/** Validates points and collects the valid ones in growing columns. */
export class PointCollector {
  pointCount = 0;
  skippedPointCount = 0;
  private capacity = INITIAL_CAPACITY;
  private lat: Float64Array = new Float64Array(INITIAL_CAPACITY);
  private lon: Float64Array = new Float64Array(INITIAL_CAPACITY);
  private ele: Float64Array = new Float64Array(INITIAL_CAPACITY);
  private time: Float64Array = new Float64Array(INITIAL_CAPACITY);

  /** Appends a point, or counts it as skipped when a coordinate is missing or out of range. */
  appendPoint(lat: number, lon: number, ele: number, timeMs: number): void {
    if (!(lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180)) {
      this.skippedPointCount++;
      return;
    }
    const index = this.pointCount++;
    if (index === this.capacity) {
      this.growColumns(index * 2);
    }
    this.lat[index] = lat;
    this.lon[index] = lon;
    this.ele[index] = ele > -9999 && ele < 9999 ? ele : checkExtremeElevation(ele);
    this.time[index] = timeMs;
  }

  appendTextPoint(lat?: string, lon?: string, ele?: string, time?: string): void {
    const timeMs = time ? parseTimestamp(time) : NaN;
    this.appendPoint(parseDecimal(lat), parseDecimal(lon), parseDecimal(ele), timeMs);
  }

  /** Allocates the columns once for a known number of points. Call it before appending any. */
  reserveCapacity(pointCount: number): void {
    assertWithinCapacity('points', pointCount);
    this.growColumns(Math.max(pointCount, INITIAL_CAPACITY));
  }

  appendAll(other: PointCollector): void {
    const offset = this.pointCount;
    this.pointCount += other.pointCount;
    this.skippedPointCount += other.skippedPointCount;
    if (this.pointCount > this.capacity) {
      this.growColumns(Math.max(this.pointCount, offset * 2));
    }
    for (const key of ['lat', 'lon', 'ele', 'time'] as const) {
      this[key].set(other[key].subarray(0, other.pointCount), offset);
    }
  }

  clearElevations(): void {
    this.ele.fill(NaN);
  }

  toColumns(): PointColumns {
    return {
      lat: this.lat.slice(0, this.pointCount),
      lon: this.lon.slice(0, this.pointCount),
      ele: this.ele.slice(0, this.pointCount),
      time: this.time.slice(0, this.pointCount),
    };
  }

  /** Returns the first point in the form that a waypoint has, or null without a valid point. */
  toWaypointPosition(): Pick<WaypointDraft, 'lat' | 'lon' | 'ele' | 'time'> | null {
    if (this.pointCount === 0) {
      return null;
    }
    return {
      lat: this.lat[0],
      lon: this.lon[0],
      ele: Number.isNaN(this.ele[0]) ? null : this.ele[0],
      time: Number.isNaN(this.time[0]) ? null : new Date(this.time[0]).toISOString(),
    };
  }

  private growColumns(capacity: number): void {
    assertWithinCapacity('points', this.pointCount);
    this.capacity = capacity;
    for (const key of ['lat', 'lon', 'ele', 'time'] as const) {
      const column = new Float64Array(capacity);
      column.set(this[key]);
      this[key] = column;
    }
  }
}

/** An unknown elevation is written as ±9999, -32768, Garmin's 1e25 or a number type's limit. */
function checkExtremeElevation(ele: number): number {
  return ele >= MIN_ELEVATION_M && ele <= MAX_ELEVATION_M && Math.abs(ele) !== 9999 ? ele : NaN;
}
