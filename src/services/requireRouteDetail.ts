import type { StorageAdapters } from '../platform/PlatformAdapters';
import type { RouteDetail } from '../types/route';
import { loadRouteDetail } from './loadRoutes';

/** Like loadRouteDetail, but rejects when no route has routeId. */
export async function requireRouteDetail(
  adapters: StorageAdapters,
  routeId: string,
): Promise<RouteDetail> {
  const detail = await loadRouteDetail(adapters, routeId);
  if (!detail) {
    throw new Error(`No route has routeId (${routeId})`);
  }
  return detail;
}
