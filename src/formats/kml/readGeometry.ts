import type { TaskOptions } from '../../types/task';
import { PointCollector } from '../points/PointCollector';
import type { PointRuns } from '../points/PointRuns';
import { yieldOrCancel } from '../taskSteps';
import { findChild, getChildText, getText, type XmlElement } from '../xml/XmlElement';
import { parseCoordinates } from './coordinates';
import { readTrack } from './trackSamples';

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
  if (!element) {
    return new PointCollector();
  }
  return (
    runs.getRun(element)?.points ?? parseCoordinates(getText(element), () => yieldOrCancel(task))
  );
}
