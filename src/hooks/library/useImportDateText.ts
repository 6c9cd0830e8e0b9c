import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useFormatter } from '../../context/SettingsContext';

/** Returns "Today", "Yesterday", "4 Jan" or, for another year, "28 Dec 2026". */
export function useImportDateText(importedAt: string): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  // The app can return from the background on a later day.
  const todayStartMs = useSyncExternalStore(subscribeToAppState, () => getDayStartMs(Date.now()));
  const importTimeMs = Date.parse(importedAt);
  const importDayStartMs = getDayStartMs(importTimeMs);

  if (importDayStartMs === todayStartMs) {
    return t('library.today');
  }
  if (importDayStartMs === getDayStartMs(todayStartMs - 1)) {
    return t('library.yesterday');
  }
  const isCurrentYear =
    new Date(importTimeMs).getFullYear() === new Date(todayStartMs).getFullYear();
  return formatDate(importTimeMs, {
    day: 'numeric',
    month: 'short',
    ...(!isCurrentYear && { year: 'numeric' }),
  });
}

function getDayStartMs(timeMs: number): number {
  return new Date(timeMs).setHours(0, 0, 0, 0);
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}
