import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/SettingsContext';
import type { SampleLocation } from '../../planning/listSampleLocations';
import type { ForecastHour } from '../../types/weather';

interface WeatherText {
  /** For example "Partly cloudy, 14°". */
  describeHour: (hour: ForecastHour) => string;
  describeLocation: (location: SampleLocation) => string;
}

export function useWeatherText(): WeatherText {
  const { t } = useTranslation();
  const { formatDistance, formatTemperature } = useFormatter();
  return {
    describeHour: ({ symbol, tempC }) =>
      `${t(`weather.symbols.${symbol}`)}, ${formatTemperature(tempC)}`,
    describeLocation: ({ waypointName, endpoint, distanceM }) =>
      waypointName ?? (endpoint ? t(`plan.${endpoint}`) : formatDistance(distanceM)),
  };
}
