import { MAX_ROUTE_NAME_LENGTH, MAX_WAYPOINT_NAME_LENGTH } from '../constants/limits';
import { findRepeatsOfTracks } from '../geometry/findRepeatsOfTracks';
import { ensureIncludedSegment } from '../geometry/segmentInclusion';
import type { ParsedRoute } from '../types/parsedRoute';
import type { SegmentDraft, WaypointDraft } from '../types/route';
import type { TaskOptions } from '../types/task';
import { forEachChunk } from '../utils/scheduler';
import { yieldOrCancel } from '../utils/taskSteps';
import { removeRouteExtension } from './fileNames';
import { ImportError } from './ImportError';
import { clearFalseZeros } from './points/clearFalseZeros';
import { removeNoFixPoints } from './points/removeNoFixPoints';
import {
  explainMissingGeometry,
  hasGeometry,
  type LineGroup,
  type RouteDocument,
} from './RouteDocument';
import { TextCleaner } from './TextCleaner';

/** Translated names for what a file leaves unnamed. */
export interface FallbackNames {
  route: string;
  formatWaypointName(number: number): string;
}

export interface ParseOptions extends TaskOptions {
  fileName: string | null;
  fallbackNames: FallbackNames;
}

const WAYPOINT_CHUNK_SIZE = 100;

/** Applies the rules that do not depend on the format: names, lengths, zeros and repeated lines. */
export async function buildParsedRoute(
  route: RouteDocument,
  options: ParseOptions,
): Promise<ParsedRoute> {
  if (!hasGeometry(route)) {
    throw new ImportError(explainMissingGeometry(route));
  }
  await removeNoFixPoints(route);
  const { fileName, fallbackNames } = options;
  const { sourceFormat, activityHint, skippedPointCount, skippedShapeCount } = route;
  const cleaner = new TextCleaner();
  const segments = await buildSegments(route.groups, cleaner, options);
  const waypoints = await buildWaypoints(route.waypoints, cleaner, fallbackNames);
  const firstTrack = segments.find(segment => segment.kind === 'track') ?? segments.at(0);
  const name =
    cleaner.cleanName(route.name, MAX_ROUTE_NAME_LENGTH) ||
    firstTrack?.name ||
    cleaner.cleanName(removeRouteExtension(fileName ?? ''), MAX_ROUTE_NAME_LENGTH) ||
    fallbackNames.route;
  const { truncatedTextCount } = cleaner;
  const warnings = { skippedPointCount, skippedShapeCount, truncatedTextCount };
  return { name, sourceFormat, activityHint, segments, waypoints, warnings };
}

async function buildSegments(
  groups: LineGroup[],
  cleaner: TextCleaner,
  task: TaskOptions,
): Promise<SegmentDraft[]> {
  const segments: SegmentDraft[] = [];
  for (const [groupIndex, group] of groups.entries()) {
    const name = cleaner.cleanName(group.name, MAX_ROUTE_NAME_LENGTH) || null;
    for (const points of group.lines) {
      await clearFalseZeros(points);
      await yieldOrCancel(task);
      segments.push({ kind: group.kind, name, groupIndex, isIncludedInStats: true, points });
    }
  }
  const repeats = await findRepeatsOfTracks(segments, task);
  for (const segment of segments) {
    segment.isIncludedInStats =
      groups[segment.groupIndex].isIncludedInStats ?? !repeats.has(segment);
  }
  return ensureIncludedSegment(segments);
}

async function buildWaypoints(
  drafts: WaypointDraft[],
  cleaner: TextCleaner,
  fallbackNames: FallbackNames,
): Promise<WaypointDraft[]> {
  const waypoints: WaypointDraft[] = [];
  let unnamedCount = 0;
  const appendWaypoints = (start: number, end: number): void => {
    for (const draft of drafts.slice(start, end)) {
      const name = cleaner.cleanName(draft.name, MAX_WAYPOINT_NAME_LENGTH);
      waypoints.push({
        ...draft,
        name: name || fallbackNames.formatWaypointName(++unnamedCount),
        description: cleaner.cleanDescription(draft.description),
        symbol: cleaner.cleanName(draft.symbol ?? '', MAX_WAYPOINT_NAME_LENGTH) || null,
      });
    }
  };
  await forEachChunk(drafts.length, appendWaypoints, WAYPOINT_CHUNK_SIZE);
  return waypoints;
}
