import type { SqlExecutor } from '../platform/Database';
import type { MeasuredPoints } from '../types/geometry';
import type { Segment } from '../types/route';
import { insertRows } from './rowStatements';

type SegmentRow = Pick<Segment, 'kind' | 'name' | 'groupIndex'> &
  Record<keyof MeasuredPoints, ArrayBuffer> & { isIncludedInStats: 0 | 1 };

export async function selectSegments(executor: SqlExecutor, routeId: string): Promise<Segment[]> {
  const rows = await executor.execute<SegmentRow>(
    'SELECT * FROM segments JOIN points ON segmentId = id WHERE routeId = ? ORDER BY orderIndex',
    [routeId],
  );
  return rows.map(row => ({
    kind: row.kind,
    name: row.name,
    groupIndex: row.groupIndex,
    isIncludedInStats: row.isIncludedInStats === 1,
    points: {
      lat: new Float64Array(row.lat),
      lon: new Float64Array(row.lon),
      ele: new Float64Array(row.ele),
      time: new Float64Array(row.time),
      cumDist: new Float64Array(row.cumDist),
    },
  }));
}

export async function replaceSegments(
  executor: SqlExecutor,
  routeId: string,
  segments: Segment[],
): Promise<void> {
  const segmentRows = segments.map(({ kind, name, groupIndex, isIncludedInStats }, orderIndex) => ({
    id: `${routeId}/${orderIndex}`,
    routeId,
    orderIndex,
    kind,
    name,
    groupIndex,
    isIncludedInStats,
  }));
  const pointRows = segments.map(({ points }, orderIndex) => ({
    segmentId: segmentRows[orderIndex].id,
    lat: copyToBlob(points.lat),
    lon: copyToBlob(points.lon),
    ele: copyToBlob(points.ele),
    time: copyToBlob(points.time),
    cumDist: copyToBlob(points.cumDist),
  }));
  await executor.execute('DELETE FROM segments WHERE routeId = ?', [routeId]);
  await insertRows(executor, 'segments', segmentRows);
  await insertRows(executor, 'points', pointRows);
}

/** A column can be a view of a larger buffer, so its own range is copied. */
function copyToBlob(column: Float64Array): ArrayBuffer {
  return column.slice().buffer;
}
