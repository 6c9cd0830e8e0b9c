import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { MapSource } from '../../map/MapViewProps';
import { buildArrowGeoJson, buildWaypointGeoJson } from '../../map/pointGeoJson';
import { ARROW_LAYERS, WAYPOINT_LAYERS } from '../../map/routeLayers';
import type { RoutePath } from '../../types/geometry';
import type { Waypoint } from '../../types/route';
import { getObjectId } from '../../utils/getObjectId';

/** Returns the sources of the direction arrows along arrowPath and of the waypoint dots. */
export function usePointSources(
  arrowPath: RoutePath | null,
  waypoints: Waypoint[],
  zoomLevel: number,
): MapSource[] {
  const { data: waypointGeoJson } = useQuery({
    queryKey: ['waypointGeoJson', getObjectId(waypoints)],
    queryFn: () => buildWaypointGeoJson(waypoints),
    placeholderData: keepPreviousData,
    throwOnError: true,
  });

  return useMemo(() => {
    const sources: MapSource[] = [];
    if (arrowPath) {
      const geoJson = buildArrowGeoJson(arrowPath, zoomLevel);
      sources.push({ id: 'route-arrows', geoJson, layers: ARROW_LAYERS });
    }
    if (waypointGeoJson) {
      sources.push({ id: 'waypoints', geoJson: waypointGeoJson, layers: WAYPOINT_LAYERS });
    }
    return sources;
  }, [arrowPath, waypointGeoJson, zoomLevel]);
}
