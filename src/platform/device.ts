import type { TemperatureUnit, UnitSystem } from '../types/settings';

export interface Connectivity {
  /** Reports the current state and then each change. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export type HapticEffect = 'selection' | 'longPress' | 'success' | 'deletion';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface LocalePreferences {
  /** BCP 47 tags in the user's order of preference; never empty. */
  languageTags: string[];
  units: UnitSystem;
  tempUnit: TemperatureUnit;
  uses24HourClock: boolean;
}

export interface Localization {
  getPreferences(): LocalePreferences;
}
