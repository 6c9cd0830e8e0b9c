import { findWaypointPasses, type WaypointPass } from '../../geometry/findWaypointPasses';
import type { RouteDetail } from '../../types/route';
import { useDerivedRouteData } from './useDerivedRouteData';

export function useWaypointPasses(detail: RouteDetail): WaypointPass[] | undefined {
  return useDerivedRouteData(detail, ['waypointPasses'], () =>
    findWaypointPasses(detail.path, detail.waypoints),
  );
}
