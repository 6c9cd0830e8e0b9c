import type { TaskOptions } from '../../types/task';
import { yieldOrCancel } from '../../utils/taskSteps';
import { PointCollector } from '../points/PointCollector';
import type { PointRuns } from '../points/PointRuns';
import { findChild, getChildText, getText, type XmlElement } from '../xml/XmlElement';
import { readTrack } from './trackSamples';

/** `lon,lat,altitude`, with optional white space around the commas and values possibly absent. */
const TUPLE = /([^\s,]+)(?:\s*,\s*([^\s,]*)(?:\s*,\s*([^\s,]*))?)?/g;
const TUPLES_PER_YIELD = 2_000;

/** Returns the points of a Point, LineString or Track element. */
export async function readGeometry(
  geometry: XmlElement,
  runs: PointRuns,
  task: TaskOptions,
): Promise<PointCollector> {
  const readPoints = geometry.name === 'Track' ? readTrack : readCoordinates;
  const points = await readPoints(geometry, runs, task);
  // A height above the ground is not an elevation.
  if (getChildText(geometry, 'altitudeMode') === 'relativeToGround') {
    points.clearElevations();
  }
  return points;
}

async function readCoordinates(
  geometry: XmlElement,
  runs: PointRuns,
  task: TaskOptions,
): Promise<PointCollector> {
  const element = findChild(geometry, 'coordinates');
  const extractedPoints = element && runs.getRun(element)?.points;
  return extractedPoints ?? parseTuples(getText(element ?? ''), task);
}

async function parseTuples(text: string, task: TaskOptions): Promise<PointCollector> {
  const points = new PointCollector();
  let tupleCount = 0;
  for (const match of text.matchAll(TUPLE)) {
    points.appendTextPoint(match[2], match[1], match[3]);
    if (++tupleCount % TUPLES_PER_YIELD === 0) {
      await yieldOrCancel(task);
    }
  }
  return points;
}
