import { forEachChunk } from '../utils/scheduler';
import { createSearchMatcher } from '../utils/searchText';
import type { Itinerary } from './buildItinerary';

const CHUNK_SIZE = 500;

/** Keeps the waypoints whose name matches query. A blank query also keeps the start and finish. */
export async function searchItinerary(itinerary: Itinerary, query: string): Promise<Itinerary> {
  if (query.trim() === '') {
    return itinerary;
  }
  const isMatch = createSearchMatcher(query);
  return {
    stops: await filterInChunks(
      itinerary.stops,
      stop => stop.kind === 'waypoint' && isMatch(stop.waypoint.name),
    ),
    offRouteWaypoints: await filterInChunks(itinerary.offRouteWaypoints, ({ name }) =>
      isMatch(name),
    ),
  };
}

async function filterInChunks<Item>(
  items: Item[],
  isKept: (item: Item) => boolean,
): Promise<Item[]> {
  const chunks: Item[][] = [];
  const filterChunk = (start: number, end: number): void => {
    chunks.push(items.slice(start, end).filter(isKept));
  };
  await forEachChunk(items.length, filterChunk, CHUNK_SIZE);
  return chunks.flat();
}
