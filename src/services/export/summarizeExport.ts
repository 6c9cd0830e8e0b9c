import { isKmlTrack } from '../../formats/kml/serializeKml';
import { hasKnownValue } from '../../geometry/hasKnownValue';
import { countLimitedPoints } from '../../geometry/limitPoints';
import { countPoints } from '../../geometry/points';
import type { ExportContent, ExportOptions } from '../../types/export';
import type { SegmentDraft } from '../../types/route';
import { applyExportOptions } from './applyExportOptions';

const POINT_LIMITS = [500, 1_000, 3_000, 10_000];

type ExportFlag = Exclude<keyof ExportOptions, 'maxPointCount'>;

/** Which options apply to the content, and what the file holds with the chosen ones. */
export interface ExportSummary {
  /** The limits below sourcePointCount, ascending. */
  pointLimits: number[];
  applicableFlags: ExportFlag[];
  sourcePointCount: number;
  pointCount: number;
  waypointCount: number;
  exceedsPointLimit: boolean;
  losesTimestampsInKml: boolean;
}

export async function summarizeExport(
  content: ExportContent,
  { maxPointCount = Infinity, ...otherOptions }: ExportOptions,
): Promise<ExportSummary> {
  const sourcePointCount = countPoints(content.segments);
  // The limit is the one slow option, and its count is known without applying it.
  const result = await applyExportOptions(content, otherOptions);
  const pointCount = countLimitedPoints(result.segments, maxPointCount);
  return {
    pointLimits: POINT_LIMITS.filter(limit => limit < sourcePointCount),
    applicableFlags: await listApplicableFlags(content),
    sourcePointCount,
    pointCount,
    waypointCount: result.waypoints.length,
    exceedsPointLimit: pointCount > maxPointCount,
    losesTimestampsInKml: await hasTimedPoint(
      result.segments.filter(({ points }) => !isKmlTrack(points)),
    ),
  };
}

/** Returns the flags that would change the file without leaving it empty. */
async function listApplicableFlags({ segments, waypoints }: ExportContent): Promise<ExportFlag[]> {
  const flags: ExportFlag[] = [];
  if (segments.some(({ kind }) => kind === 'route')) {
    flags.push('writesRoutesAsTracks');
  }
  if (waypoints.length > 0 && segments.length > 0) {
    flags.push('omitsWaypoints');
  }
  if (waypoints.some(({ time }) => time !== null) || (await hasTimedPoint(segments))) {
    flags.push('omitsTimestamps');
  }
  return flags;
}

async function hasTimedPoint(segments: SegmentDraft[]): Promise<boolean> {
  for (const { points } of segments) {
    if (await hasKnownValue(points.time)) {
      return true;
    }
  }
  return false;
}
