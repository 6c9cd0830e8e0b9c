import type { SqlExecutor } from '../platform/Database';

export async function deleteWeatherSamples(executor: SqlExecutor, routeId: string): Promise<void> {
  await executor.execute('DELETE FROM weatherSamples WHERE routeId = ?', [routeId]);
}
