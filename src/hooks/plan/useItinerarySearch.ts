import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Itinerary } from '../../planning/buildItinerary';
import { searchItinerary } from '../../planning/searchItinerary';
import { getObjectId } from '../../utils/getObjectId';

/** Searches outside the render, and returns the previous matches until the new ones are ready. */
export function useItinerarySearch(itinerary: Itinerary, query: string): Itinerary {
  const { data: matches } = useQuery({
    queryKey: ['itinerarySearch', getObjectId(itinerary), query],
    queryFn: () => searchItinerary(itinerary, query),
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
  return matches ?? itinerary;
}
