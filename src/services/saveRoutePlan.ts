import { updateRoute } from '../database/routeRepository';
import type { StorageAdapters } from '../platform/PlatformAdapters';
import type { Route } from '../types/route';

export type PlanChanges = Partial<
  Pick<Route, 'activityHint' | 'plannedStartAt' | 'isOneGroupPerDay'>
>;

/** A plan is not an edit: editVersion, updatedAt and the weather cache stay as they are. */
export function saveRoutePlan(
  { database }: StorageAdapters,
  routeId: string,
  changes: PlanChanges,
): Promise<void> {
  return database.transaction(transaction => updateRoute(transaction, routeId, changes));
}
