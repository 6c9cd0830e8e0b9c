import { findRepeatsOfTracks } from '../../geometry/findRepeatsOfTracks';
import { limitPoints } from '../../geometry/limitPoints';
import { removeTimestamps } from '../../geometry/removeTimestamps';
import type { ExportContent, ExportOptions } from '../../types/export';
import type { SegmentDraft } from '../../types/route';
import type { TaskOptions } from '../../types/task';

export async function applyExportOptions(
  content: ExportContent,
  options: ExportOptions,
  task?: TaskOptions,
): Promise<ExportContent> {
  let { segments, waypoints } = content;
  if (options.writesRoutesAsTracks) {
    segments = await convertRoutesToTracks(segments, task);
  }
  if (options.maxPointCount !== undefined) {
    segments = await limitPoints(segments, options.maxPointCount, task);
  }
  if (options.omitsWaypoints) {
    waypoints = [];
  }
  if (options.omitsTimestamps) {
    segments = segments.map(removeTimestamps);
    waypoints = waypoints.map(waypoint => ({ ...waypoint, time: null }));
  }
  return { ...content, segments, waypoints };
}

/**
 * Omits the route segments that repeat a track, since a device would count the trip twice. One that
 * counts in the statistics stays: two merged loops share their ends and are different trips.
 */
async function convertRoutesToTracks(
  segments: SegmentDraft[],
  task?: TaskOptions,
): Promise<SegmentDraft[]> {
  const repeats = await findRepeatsOfTracks(segments, task);
  return segments
    .filter(segment => segment.isIncludedInStats || !repeats.has(segment))
    .map(segment => ({ ...segment, kind: 'track' }));
}
