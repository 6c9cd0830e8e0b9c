import type { SqlExecutor } from '../platform/Database';
import type { Route } from '../types/route';
import { insertRows, updateRow, type SqlRow } from './rowStatements';

type JsonColumn = 'bounds' | 'stats' | 'thumbnail';
type RouteRow = Omit<Route, JsonColumn | 'isOneGroupPerDay'> &
  Record<JsonColumn, string> & { isOneGroupPerDay: 0 | 1 };

/** Returns every route, the latest import first. */
export async function selectRoutes(executor: SqlExecutor): Promise<Route[]> {
  const rows = await executor.execute<RouteRow>(
    'SELECT * FROM routes ORDER BY importedAt DESC, rowid DESC',
  );
  return rows.map(convertFromRow);
}

export async function selectRoute(executor: SqlExecutor, routeId: string): Promise<Route | null> {
  const [row] = await executor.execute<RouteRow>('SELECT * FROM routes WHERE id = ?', [routeId]);
  return row ? convertFromRow(row) : null;
}

/** Returns the earliest route whose original has this digest. */
export async function selectRouteBySha256(
  executor: SqlExecutor,
  sha256: string,
): Promise<Route | null> {
  const [row] = await executor.execute<RouteRow>(
    'SELECT * FROM routes WHERE originalSha256 = ? ORDER BY rowid LIMIT 1',
    [sha256],
  );
  return row ? convertFromRow(row) : null;
}

export function insertRoute(executor: SqlExecutor, route: Route): Promise<void> {
  return insertRows(executor, 'routes', [convertToRow(route)]);
}

export function updateRoute(
  executor: SqlExecutor,
  routeId: string,
  fields: Partial<Route>,
): Promise<void> {
  return updateRow(executor, 'routes', routeId, convertToRow(fields));
}

/** Foreign keys cascade the deletion to segments, points, waypoints and weather samples. */
export async function deleteRoute(executor: SqlExecutor, routeId: string): Promise<void> {
  await executor.execute('DELETE FROM routes WHERE id = ?', [routeId]);
}

function convertToRow({ bounds, stats, thumbnail, ...scalars }: Partial<Route>): SqlRow {
  return {
    ...scalars,
    ...(bounds && { bounds: JSON.stringify(bounds) }),
    ...(stats && { stats: JSON.stringify(stats) }),
    ...(thumbnail && { thumbnail: JSON.stringify(thumbnail) }),
  };
}

function convertFromRow(row: RouteRow): Route {
  return {
    ...row,
    isOneGroupPerDay: row.isOneGroupPerDay === 1,
    bounds: JSON.parse(row.bounds),
    stats: JSON.parse(row.stats),
    thumbnail: JSON.parse(row.thumbnail),
  };
}
