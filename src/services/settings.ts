import { selectSettings, upsertSettings } from '../database/settingsRepository';
import type { PlatformAdapters, StorageAdapters } from '../platform/PlatformAdapters';
import type { Settings } from '../types/settings';

/** A setting that the user has not changed follows the phone's locale. */
export async function loadSettings({
  database,
  localization,
}: PlatformAdapters): Promise<Settings> {
  const { units, tempUnit } = localization.getPreferences();
  const defaults: Settings = { units, tempUnit, defaultMapStyle: 'topo', flatSpeedsKmh: {} };
  return { ...defaults, ...(await selectSettings(database)) };
}

export function saveSettings(
  { database }: StorageAdapters,
  changes: Partial<Settings>,
): Promise<void> {
  return database.transaction(transaction => upsertSettings(transaction, changes));
}
