import type { SqlExecutor } from '../platform/Database';
import type { WeatherSample } from '../types/weather';
import { insertRows } from './rowStatements';

type WeatherSampleRow = Omit<WeatherSample, 'forecastHours'> & { forecastHours: string };

export async function selectWeatherSamples(
  executor: SqlExecutor,
  routeId: string,
): Promise<WeatherSample[]> {
  const rows = await executor.execute<WeatherSampleRow>(
    `SELECT pointIndex, lat, lon, fetchedAt, expiresAt, forecastHours
     FROM weatherSamples WHERE routeId = ? ORDER BY orderIndex`,
    [routeId],
  );
  return rows.map(row => ({ ...row, forecastHours: JSON.parse(row.forecastHours) }));
}

export async function replaceWeatherSamples(
  executor: SqlExecutor,
  routeId: string,
  samples: WeatherSample[],
): Promise<void> {
  await deleteWeatherSamples(executor, routeId);
  await insertRows(
    executor,
    'weatherSamples',
    samples.map((sample, orderIndex) => ({
      ...sample,
      routeId,
      orderIndex,
      forecastHours: JSON.stringify(sample.forecastHours),
    })),
  );
}

export async function deleteWeatherSamples(executor: SqlExecutor, routeId: string): Promise<void> {
  await executor.execute('DELETE FROM weatherSamples WHERE routeId = ?', [routeId]);
}
