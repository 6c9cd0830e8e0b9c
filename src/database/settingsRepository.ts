import type { SqlExecutor } from '../platform/Database';
import type { Settings } from '../types/settings';

/** Returns only the settings that the user has changed. */
export async function selectSettings(executor: SqlExecutor): Promise<Partial<Settings>> {
  const rows = await executor.execute<{ key: string; value: string }>('SELECT * FROM settings');
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export async function upsertSettings(
  executor: SqlExecutor,
  settings: Partial<Settings>,
): Promise<void> {
  for (const [key, value] of Object.entries(settings)) {
    await executor.execute('REPLACE INTO settings (key, value) VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
  }
}
