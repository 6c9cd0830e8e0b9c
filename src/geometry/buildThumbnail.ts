import type { Bounds, Coordinate } from '../types/geometry';
import type { RouteContent, RouteThumbnail } from '../types/route';
import { countPoints, getCoordinate, getLastCoordinate } from './points';
import { createLocalProjection, type PlanePoint } from './projection';

export const THUMBNAIL_SIZE = 100;
const TARGET_POINT_COUNT = 120;
const MAX_SEGMENT_COUNT = 600;
const MAX_MARKER_COUNT = 40;

export function buildThumbnail(
  { segments, waypoints }: RouteContent,
  bounds: Bounds,
): RouteThumbnail {
  const project = createThumbnailProjection(bounds);
  if (segments.length === 0) {
    return { linePath: '', markers: sampleItems(waypoints, MAX_MARKER_COUNT).map(project) };
  }

  const stride = Math.ceil(countPoints(segments) / TARGET_POINT_COUNT);
  const subpaths = sampleItems(segments, MAX_SEGMENT_COUNT).map(({ points }) => {
    const vertices = [project(getCoordinate(points, 0))];
    for (let index = stride; index < points.lat.length - 1; index += stride) {
      vertices.push(project(getCoordinate(points, index)));
    }
    vertices.push(project(getLastCoordinate(points)));
    return `M${vertices.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  });
  const firstSegment = segments.find(segment => segment.isIncludedInStats) ?? segments[0];
  return { linePath: subpaths.join(''), markers: [project(getCoordinate(firstSegment.points, 0))] };
}

function sampleItems<T>(items: T[], maxCount: number): T[] {
  const stride = Math.ceil(items.length / maxCount);
  return items.filter((_, index) => index % stride === 0);
}

/** Centres bounds in the thumbnail's square and keeps their aspect ratio. */
function createThumbnailProjection(bounds: Bounds): (coordinate: Coordinate) => PlanePoint {
  const project = createLocalProjection({
    lat: (bounds.minLat + bounds.maxLat) / 2,
    lon: (bounds.minLon + bounds.maxLon) / 2,
  });
  const corner = project(bounds.maxLat, bounds.maxLon);
  const halfSize = THUMBNAIL_SIZE / 2;
  const unitsPerMetre = halfSize / Math.max(Math.abs(corner.x), corner.y, 1);
  return ({ lat, lon }) => {
    const { x, y } = project(lat, lon);
    return {
      x: Math.round(halfSize + x * unitsPerMetre),
      y: Math.round(halfSize - y * unitsPerMetre),
    };
  };
}
