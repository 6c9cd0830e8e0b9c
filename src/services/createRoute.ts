import { v4 as createUuid } from 'uuid';
import { insertRoute } from '../database/routeRepository';
import { replaceSegments } from '../database/segmentRepository';
import { replaceWaypoints } from '../database/waypointRepository';
import { measureSegments } from '../geometry/measureSegments';
import { summarizeRoute } from '../geometry/summarizeRoute';
import type { StorageAdapters } from '../platform/PlatformAdapters';
import type { ParsedRoute } from '../types/parsedRoute';
import type { Route } from '../types/route';
import { throwIfAborted } from '../utils/CancellationError';
import { assignWaypointIds } from './assignWaypointIds';
import { commitWithFileMoves } from './storage/commitWithFileMoves';
import { getOriginalPath, ORIGINALS_DIRECTORY } from './storage/paths';

/** bounds applies only to a draft without points and waypoints. */
export type RouteDraft = Omit<ParsedRoute, 'warnings'> &
  Partial<Pick<Route, 'bounds' | 'editVersion' | 'plannedStartAt' | 'isOneGroupPerDay'>>;

/** A file in temporary storage that becomes a route's original. */
export interface OriginalFile {
  path: string;
  name: string;
  sha256: string;
}

/** Stores a new route and moves `original` into permanent storage, or does neither. */
export async function createRoute(
  adapters: StorageAdapters,
  draft: RouteDraft,
  original: OriginalFile,
  signal?: AbortSignal,
): Promise<Route> {
  const id = createUuid();
  const createdAt = new Date().toISOString();
  const segments = await measureSegments(draft.segments);
  const waypoints = assignWaypointIds(draft.waypoints);
  const route: Route = {
    id,
    name: draft.name,
    sourceFormat: draft.sourceFormat,
    originalFileName: original.name,
    originalFilePath: `${ORIGINALS_DIRECTORY}/${id}.${draft.sourceFormat}`,
    originalSha256: original.sha256,
    importedAt: createdAt,
    updatedAt: createdAt,
    activityHint: draft.activityHint,
    plannedStartAt: draft.plannedStartAt ?? null,
    isOneGroupPerDay: draft.isOneGroupPerDay ?? false,
    editVersion: draft.editVersion ?? 0,
    ...(await summarizeRoute({ segments, waypoints }, draft.bounds)),
  };

  const move = { source: original.path, destination: getOriginalPath(adapters.fileSystem, route) };
  await commitWithFileMoves(adapters, [move], async transaction => {
    await insertRoute(transaction, route);
    await replaceSegments(transaction, id, segments);
    await replaceWaypoints(transaction, id, waypoints);
    throwIfAborted(signal);
  });
  return route;
}
