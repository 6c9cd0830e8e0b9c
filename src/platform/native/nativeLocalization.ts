import {
  getLocales,
  getTemperatureUnit,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type { Localization } from '../device';

export const nativeLocalization: Localization = {
  getPreferences: () => ({
    languageTags: getLocales().map(locale => locale.languageTag),
    units: usesMetricSystem() ? 'metric' : 'imperial',
    tempUnit: getTemperatureUnit() === 'celsius' ? 'C' : 'F',
    uses24HourClock: uses24HourClock(),
  }),
};
