import { flattenSegmentGroups } from '../../geometry/segmentGroups';
import { selectNearbyWaypoints } from '../../geometry/selectNearbyWaypoints';
import type { ExportContent } from '../../types/export';
import type { RouteDetail, SegmentDraft } from '../../types/route';

export function getExportContent({ route, segments, waypoints }: RouteDetail): ExportContent {
  return { name: route.name, activityHint: route.activityHint, segments, waypoints };
}

/** Returns one segment group of the route, with the waypoints that belong to it. */
export async function buildGroupExportContent(
  detail: RouteDetail,
  group: SegmentDraft[],
  name: string,
): Promise<ExportContent> {
  return {
    name,
    activityHint: detail.route.activityHint,
    segments: flattenSegmentGroups([group]),
    waypoints: await selectNearbyWaypoints(group, detail.waypoints),
  };
}
