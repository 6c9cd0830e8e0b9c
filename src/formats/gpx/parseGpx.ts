import type { TaskOptions } from '../../types/task';
import { PointCollector } from '../points/PointCollector';
import type { PointRuns } from '../points/PointRuns';
import {
  addLine,
  addWaypoint,
  createRouteDocument,
  type LineGroup,
  type RouteDocument,
} from '../RouteDocument';
import { yieldOrCancel } from '../taskSteps';
import { readDescription } from '../xml/readDescription';
import { findChild, findElements, getChildText, type XmlElement } from '../xml/XmlElement';
import { parseActivityHint } from './parseActivityHint';

export async function parseGpx(
  root: XmlElement,
  runs: PointRuns,
  task: TaskOptions,
): Promise<RouteDocument> {
  // GPX 1.0 has no metadata element.
  const name = getChildText(findChild(root, 'metadata'), 'name') || getChildText(root, 'name');
  const route = createRouteDocument('gpx', name);
  for (const element of await findElements(root.children, ['trk', 'rte'])) {
    await readLines(route, element, runs, task);
    if (route.activityHint === 'unknown') {
      route.activityHint = parseActivityHint(getChildText(element, 'type'));
    }
    await yieldOrCancel(task);
  }
  const waypointElements = await findElements(root.children, ['wpt']);
  for (const [index, element] of waypointElements.entries()) {
    readWaypoint(route, element);
    task.onProgress?.(index / waypointElements.length);
    await yieldOrCancel(task);
  }
  return route;
}

async function readLines(
  route: RouteDocument,
  element: XmlElement,
  runs: PointRuns,
  task: TaskOptions,
): Promise<void> {
  const isTrack = element.name === 'trk';
  const name = getChildText(element, 'name');
  const group: LineGroup = { kind: isTrack ? 'track' : 'route', name, lines: [] };
  for (const line of isTrack ? await findElements(element.children, ['trkseg']) : [element]) {
    const points = new PointCollector();
    for (const point of await findElements(line.children, [isTrack ? 'trkpt' : 'rtept'])) {
      // Garmin stores the road between two route points as rpt elements inside the first.
      const shapingPoints = isTrack ? [] : await findElements(point.children, ['rpt']);
      for (const pointOrRun of [point].concat(shapingPoints)) {
        const extractedPoints = runs.getRun(pointOrRun)?.points;
        if (extractedPoints) {
          points.appendAll(extractedPoints);
        } else {
          appendPointElement(points, pointOrRun);
        }
        await yieldOrCancel(task);
      }
    }
    addLine(route, group, points);
    await yieldOrCancel(task);
  }
}

function readWaypoint(route: RouteDocument, element: XmlElement): void {
  const points = new PointCollector();
  appendPointElement(points, element);
  const position = points.toWaypointPosition();
  if (!position) {
    route.skippedPointCount++;
    return;
  }
  addWaypoint(route, {
    ...position,
    name: getChildText(element, 'name'),
    description:
      readDescription(findChild(element, 'desc')) || readDescription(findChild(element, 'cmt')),
    symbol: getChildText(element, 'sym'),
  });
}

function appendPointElement(points: PointCollector, element: XmlElement): void {
  points.appendTextPoint(
    element.attributes?.lat,
    element.attributes?.lon,
    getChildText(element, 'ele'),
    getChildText(element, 'time'),
  );
}
