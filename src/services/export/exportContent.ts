import { flattenSegmentGroups } from '../../geometry/segmentGroups';
import { includeAllSegments } from '../../geometry/segmentInclusion';
import { selectNearbyWaypoints } from '../../geometry/selectNearbyWaypoints';
import type { ExportContent } from '../../types/export';
import type { RouteDetail, SegmentDraft } from '../../types/route';

export function getExportContent({ route, segments, waypoints }: RouteDetail): ExportContent {
  return { name: route.name, activityHint: route.activityHint, segments, waypoints };
}

/** Returns one segment group as a route of its own, with the waypoints that belong to it. */
export async function buildGroupExportContent(
  detail: RouteDetail,
  group: SegmentDraft[],
  name: string,
): Promise<ExportContent> {
  return {
    name,
    activityHint: detail.route.activityHint,
    segments: flattenSegmentGroups([includeAllSegments(group)]),
    waypoints: await selectNearbyWaypoints(group, detail.waypoints),
  };
}
