import type { Coordinate } from '../types/geometry';
import type { SegmentDraft } from '../types/route';
import type { TaskOptions } from '../types/task';
import { forEachChunk } from '../utils/scheduler';
import { yieldOrCancel } from '../utils/taskSteps';
import { computeDistanceM, METRES_PER_DEGREE } from './distance';
import { getCoordinate, getLastCoordinate } from './points';

const MAX_ENDPOINT_DISTANCE_M = 200;

/** Endpoints by latitude band. A band is MAX_ENDPOINT_DISTANCE_M high, so a search reads three. */
type EndpointIndex = Map<number, Coordinate[]>;

/**
 * Returns the route segments that start at the start of a track and end at the end of one. Garmin
 * and OsmAnd write one trip both ways, which doubles its distance.
 */
export async function findRepeatsOfTracks(
  segments: SegmentDraft[],
  task: TaskOptions = {},
): Promise<Set<SegmentDraft>> {
  const tracks = segments.filter(({ kind, points }) => kind === 'track' && points.lat.length > 1);
  const trackStarts: EndpointIndex = new Map();
  const trackEnds: EndpointIndex = new Map();
  await forEachChunk(tracks.length, (start, end) => {
    for (const { points } of tracks.slice(start, end)) {
      addEndpoint(trackStarts, getCoordinate(points, 0));
      addEndpoint(trackEnds, getLastCoordinate(points));
    }
  });

  const repeats = new Set<SegmentDraft>();
  for (const route of segments.filter(({ kind }) => kind === 'route')) {
    if (
      hasEndpointNear(trackStarts, getCoordinate(route.points, 0)) &&
      hasEndpointNear(trackEnds, getLastCoordinate(route.points))
    ) {
      repeats.add(route);
    }
    await yieldOrCancel(task);
  }
  return repeats;
}

function addEndpoint(index: EndpointIndex, endpoint: Coordinate): void {
  const band = getLatitudeBand(endpoint);
  const endpoints = index.get(band) ?? [];
  endpoints.push(endpoint);
  index.set(band, endpoints);
}

function hasEndpointNear(index: EndpointIndex, coordinate: Coordinate): boolean {
  const ownBand = getLatitudeBand(coordinate);
  const isNear = (endpoint: Coordinate): boolean =>
    computeDistanceM(coordinate, endpoint) <= MAX_ENDPOINT_DISTANCE_M;
  return [ownBand, ownBand - 1, ownBand + 1].some(band => index.get(band)?.some(isNear));
}

function getLatitudeBand({ lat }: Coordinate): number {
  return Math.floor((lat * METRES_PER_DEGREE) / MAX_ENDPOINT_DISTANCE_M);
}
