import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter, useSettings } from '../../context/SettingsContext';
import { useWeatherText } from '../../hooks/weather/useWeatherText';
import { getRelativeWind } from '../../planning/getRelativeWind';
import type { SampleLocation } from '../../planning/listSampleLocations';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII } from '../../theme/metrics';
import type { ForecastHour } from '../../types/weather';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { WeatherReading } from './WeatherReading';

export const MIN_TILE_WIDTH = 84;
export const TILE_GAP = 6;
const PRECIPITATION_DIGITS = { metric: 1, imperial: 2 };

interface WeatherTileProps {
  location: SampleLocation;
  hour: ForecastHour | null;
  /** null without a start time. */
  arrivalText: string | null;
}

export function WeatherTile({ location, hour, arrivalText }: WeatherTileProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { describeLocation } = useWeatherText();
  return (
    <View accessible role="listitem" style={styles.tile}>
      <Text variant="caption" color="onSurfaceVariant" numberOfLines={1} style={styles.location}>
        {describeLocation(location)}
      </Text>
      {arrivalText && <Text variant="captionStrong">{arrivalText}</Text>}
      {hour ? (
        <Conditions hour={hour} headingDeg={arrivalText ? location.headingDeg : null} />
      ) : (
        <View style={styles.missing}>
          <Icon name="cloud-offline-outline" color="onSurfaceVariant" />
          <Text variant="caption" color="onSurfaceVariant">
            {t('weather.noForecast')}
          </Text>
        </View>
      )}
    </View>
  );
}

interface ConditionsProps {
  hour: ForecastHour;
  headingDeg: number | null;
}

function Conditions({ hour, headingDeg }: ConditionsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatQuantity, units } = useFormatter();
  const { describeHour } = useWeatherText();
  const precipitationDigits = PRECIPITATION_DIGITS[useSettings().units];
  const { windMs, windDirectionDeg, precipMm } = hour;
  const speed = formatQuantity(windMs, units.speed);
  const amount =
    precipMm !== null &&
    formatQuantity(precipMm / 1000, units.precipitation, precipMm > 0 ? precipitationDigits : 0);
  const precipitationColor = precipMm ? 'onAccentContainer' : 'onSurfaceVariant';

  return (
    <>
      <View aria-label={describeHour(hour)} style={styles.reading}>
        <WeatherReading hour={hour} variant="tile" />
      </View>
      <View style={styles.line}>
        {windDirectionDeg !== null && (
          <Icon
            name="arrow-down"
            size={12}
            color="onSurfaceVariant"
            style={{ transform: [{ rotate: `${windDirectionDeg}deg` }] }}
          />
        )}
        <Text variant="caption" color="onSurfaceVariant" aria-label={t('weather.wind', { speed })}>
          {speed}
        </Text>
      </View>
      {windDirectionDeg !== null && headingDeg !== null && (
        <Text variant="caption" color="onSurfaceVariant">
          {t(`weather.${getRelativeWind(windDirectionDeg, headingDeg)}`)}
        </Text>
      )}
      {amount && (
        <View style={styles.line}>
          <Icon name={precipMm ? 'water' : 'water-outline'} size={12} color={precipitationColor} />
          <Text
            variant="caption"
            color={precipitationColor}
            aria-label={t('weather.precipitation', { amount })}
          >
            {amount}
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minWidth: MIN_TILE_WIDTH,
    alignItems: 'center',
    padding: 8,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  location: { maxWidth: 120 },
  reading: { paddingVertical: 4 },
  missing: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 4, paddingTop: 4 },
}));
