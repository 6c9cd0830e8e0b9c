import { flattenSegmentGroups, groupSegments } from '../geometry/segmentGroups';
import type { StorageAdapters } from '../platform/PlatformAdapters';
import type { ExportContent } from '../types/export';
import type { Route, SegmentDraft } from '../types/route';
import { appendNameSuffix } from '../utils/appendNameSuffix';
import { createDerivedRoute } from './createDerivedRoute';
import { getExportContent } from './export/exportContent';
import { requireRouteDetail } from './requireRouteDetail';

/** Stores a new route with the segment groups and waypoints of routeIds, in that order. */
export async function mergeRoutes(
  adapters: StorageAdapters,
  routeIds: string[],
  name: string,
): Promise<Route> {
  const sources: ExportContent[] = [];
  for (const routeId of routeIds) {
    sources.push(getExportContent(await requireRouteDetail(adapters, routeId)));
  }
  const activityHints = sources.map(source => source.activityHint);
  return createDerivedRoute(adapters, {
    name,
    activityHint: activityHints.find(hint => hint !== 'unknown') ?? 'unknown',
    segments: flattenSegmentGroups(sources.flatMap(listNamedGroups)),
    waypoints: sources.flatMap(source => source.waypoints),
  });
}

/** A route's only group takes the route's name, which is the one that the user knows it by. */
function listNamedGroups(source: ExportContent): SegmentDraft[][] {
  const groups = groupSegments(source.segments);
  return groups.map((group, index) => {
    const name =
      groups.length === 1
        ? source.name
        : (group[0].name ?? appendNameSuffix(source.name, ` (${index + 1})`));
    return group.map(segment => ({ ...segment, name }));
  });
}
