import type { TaskOptions } from '../../types/task';
import { yieldIfDue } from '../../utils/scheduler';
import { yieldOrCancel } from '../../utils/taskSteps';
import { PointCollector } from '../points/PointCollector';
import type { PointRuns } from '../points/PointRuns';
import {
  addLine,
  addWaypoint,
  createRouteDocument,
  type LineGroup,
  type RouteDocument,
} from '../RouteDocument';
import { readDescription } from '../xml/readDescription';
import { findChild, findElements, getChildText, type XmlElement } from '../xml/XmlElement';
import { readGroupInclusion, sortGroupElements } from './groupExtensions';
import { parseActivityHint } from './parseActivityHint';

export async function parseGpx(
  root: XmlElement,
  runs: PointRuns,
  task: TaskOptions,
): Promise<RouteDocument> {
  // GPX 1.0 has no metadata element.
  const name = getChildText(findChild(root, 'metadata'), 'name') || getChildText(root, 'name');
  const route = createRouteDocument('gpx', name);
  for (const element of sortGroupElements(await findElements(root.children, ['trk', 'rte']))) {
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
  const group: LineGroup = {
    kind: isTrack ? 'track' : 'route',
    name: getChildText(element, 'name'),
    isIncludedInStats: readGroupInclusion(element),
    lines: [],
  };
  const trackSegments = isTrack ? await findElements(element.children, ['trkseg']) : [];
  // Some writers put trkpt elements directly into trk.
  for (const line of trackSegments.length > 0 ? trackSegments : [element]) {
    const points = new PointCollector();
    const pointElements = await (isTrack
      ? findElements(line.children, ['trkpt'])
      : findRoutePoints(line));
    for (const pointElement of pointElements) {
      const extractedPoints = runs.getRun(pointElement)?.points;
      if (extractedPoints) {
        points.appendAll(extractedPoints);
      } else {
        appendPointElement(points, pointElement);
      }
      await yieldOrCancel(task);
    }
    addLine(route, group, points);
    await yieldOrCancel(task);
  }
}

/** Garmin stores the road between two route points as rpt elements inside the first. */
async function findRoutePoints(routeElement: XmlElement): Promise<XmlElement[]> {
  const parts: XmlElement[][] = [];
  for (const routePoint of await findElements(routeElement.children, ['rtept'])) {
    parts.push([routePoint], await findElements(routePoint.children, ['rpt']));
    await yieldIfDue();
  }
  return parts.flat();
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
