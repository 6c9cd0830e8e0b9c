import type { SqlExecutor } from '../platform/Database';
import type { Waypoint } from '../types/route';
import { insertRows } from './rowStatements';

export function selectWaypoints(executor: SqlExecutor, routeId: string): Promise<Waypoint[]> {
  return executor.execute<Waypoint>(
    `SELECT id, name, description, symbol, lat, lon, ele, time
     FROM waypoints WHERE routeId = ? ORDER BY orderIndex`,
    [routeId],
  );
}

export async function replaceWaypoints(
  executor: SqlExecutor,
  routeId: string,
  waypoints: Waypoint[],
): Promise<void> {
  const rows = waypoints.map(
    ({ id, name, description, symbol, lat, lon, ele, time }, orderIndex) => {
      return { id, routeId, orderIndex, name, description, symbol, lat, lon, ele, time };
    },
  );
  await executor.execute('DELETE FROM waypoints WHERE routeId = ?', [routeId]);
  await insertRows(executor, 'waypoints', rows);
}
