import type { WaypointDraft } from '../../types/route';
import type { TaskOptions } from '../../types/task';
import { yieldOrCancel } from '../../utils/taskSteps';
import { parseInclusion } from '../groupMetadata';
import { parseTimestamp } from '../points/parseTimestamp';
import type { PointCollector } from '../points/PointCollector';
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
import { describeDataFields, readDataFields, type DataFields } from './extendedData';
import { readGeometry } from './readGeometry';

const SHAPE_NAMES = ['Polygon', 'LinearRing'];
const GEOMETRY_NAMES = ['Point', 'LineString', 'Track', ...SHAPE_NAMES];

/** What all the Points of one Placemark share. */
type WaypointDetails = Omit<WaypointDraft, 'lat' | 'lon' | 'ele'>;

export async function parseKml(
  root: XmlElement,
  runs: PointRuns,
  task: TaskOptions,
): Promise<RouteDocument> {
  const [documentElement] = await findElements([root], ['Document']);
  const route = createRouteDocument('kml', getChildText(documentElement, 'name'));
  // A geometry outside any Placemark is read as if it were an unnamed Placemark.
  const features = await findElements([root], ['Placemark', 'NetworkLink', ...GEOMETRY_NAMES]);
  for (const [index, feature] of features.entries()) {
    route.hasNetworkLinks ||= feature.name === 'NetworkLink';
    route.hasAddresses ||= getChildText(feature, 'address') !== '';
    await readPlacemark(route, feature, runs, task);
    task.onProgress?.(index / features.length);
    await yieldOrCancel(task);
  }
  return route;
}

async function readPlacemark(
  route: RouteDocument,
  placemark: XmlElement,
  runs: PointRuns,
  task: TaskOptions,
): Promise<void> {
  const fields = readDataFields(placemark);
  const group: LineGroup = {
    kind: fields.get('kind') === 'route' ? 'route' : 'track',
    name: getChildText(placemark, 'name'),
    isIncludedInStats: parseInclusion(fields.get('isIncludedInStats') ?? ''),
    lines: [],
  };
  let waypointDetails: WaypointDetails | undefined;
  for (const geometry of await findElements([placemark], GEOMETRY_NAMES)) {
    if (SHAPE_NAMES.includes(geometry.name)) {
      route.skippedShapeCount++;
      continue;
    }
    const points = await readGeometry(geometry, runs, task);
    if (geometry.name === 'Point') {
      waypointDetails ??= readWaypointDetails(placemark, fields);
      addPointAsWaypoint(route, points, waypointDetails);
    } else {
      addLine(route, group, points);
    }
    await yieldOrCancel(task);
  }
}

function addPointAsWaypoint(
  route: RouteDocument,
  points: PointCollector,
  details: WaypointDetails,
): void {
  const position = points.toWaypointPosition();
  if (position) {
    // An altitude of 0 is how KML writes a point on the ground.
    addWaypoint(route, { ...position, ...details, ele: position.ele === 0 ? null : position.ele });
  } else {
    route.skippedPointCount++;
  }
}

function readWaypointDetails(placemark: XmlElement, fields: DataFields): WaypointDetails {
  const timeMs = parseTimestamp(getChildText(findChild(placemark, 'TimeStamp'), 'when'));
  return {
    name: getChildText(placemark, 'name'),
    description: readDescription(findChild(placemark, 'description')) || describeDataFields(fields),
    symbol: fields.get('symbol') ?? null,
    time: Number.isNaN(timeMs) ? null : new Date(timeMs).toISOString(),
  };
}
