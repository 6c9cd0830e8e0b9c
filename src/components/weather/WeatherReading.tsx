import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/SettingsContext';
import { WEATHER_COLORS } from '../../theme/weatherColors';
import type { IconName } from '../../types/icon';
import type { ForecastHour, WeatherSymbol } from '../../types/weather';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { MapText } from '../map/MapText';

interface Appearance {
  icon: IconName;
  color: string;
}

const APPEARANCES: Record<WeatherSymbol, Appearance> = {
  clear: { icon: 'sunny', color: WEATHER_COLORS.sun },
  partly_cloudy: { icon: 'partly-sunny', color: WEATHER_COLORS.sun },
  cloudy: { icon: 'cloudy', color: WEATHER_COLORS.cloud },
  fog: { icon: 'mdi:weather-fog', color: WEATHER_COLORS.cloud },
  drizzle: { icon: 'rainy-outline', color: WEATHER_COLORS.rain },
  rain: { icon: 'rainy', color: WEATHER_COLORS.rain },
  snow: { icon: 'snow', color: WEATHER_COLORS.snow },
  thunder: { icon: 'thunderstorm', color: WEATHER_COLORS.thunder },
};

const NIGHT_APPEARANCES: Record<WeatherSymbol, Appearance> = {
  ...APPEARANCES,
  clear: { icon: 'moon', color: WEATHER_COLORS.moon },
  partly_cloudy: { icon: 'cloudy-night', color: WEATHER_COLORS.moon },
};

const VARIANTS = {
  marker: { iconSize: 16, textVariant: 'footnoteStrong', Label: MapText },
  row: { iconSize: 17, textVariant: 'footnoteStrong', Label: Text },
  tile: { iconSize: 22, textVariant: 'headline', Label: Text },
} as const;

interface WeatherReadingProps {
  hour: ForecastHour;
  variant: keyof typeof VARIANTS;
}

/** The icon and temperature of one hour. Its parent carries the accessibility label. */
export function WeatherReading({ hour, variant }: WeatherReadingProps): ReactElement {
  const { formatTemperature } = useFormatter();
  const { icon, color } = (hour.isDay ? APPEARANCES : NIGHT_APPEARANCES)[hour.symbol];
  const { iconSize, textVariant, Label } = VARIANTS[variant];
  return (
    <View style={styles.reading}>
      <Icon name={icon} size={iconSize} style={{ color }} />
      <Label variant={textVariant} isTabular>
        {formatTemperature(hour.tempC)}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
