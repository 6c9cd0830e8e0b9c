import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWeatherText } from '../../hooks/weather/useWeatherText';
import type { SampleLocation } from '../../planning/listSampleLocations';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MARKER_COLORS } from '../../theme/mapColors';
import { RADII } from '../../theme/metrics';
import type { ForecastHour } from '../../types/weather';
import { WeatherReading } from './WeatherReading';

/** Android clips a marker, and with it the shadow, to its layout bounds. */
const MARKER_PADDING = 4;
const ENDPOINT_OFFSET_Y = 27;
const PIN_OFFSET_Y = 16;

interface WeatherMarkerProps {
  location: SampleLocation;
  hour: ForecastHour;
}

/** Centred on the line, or just below the endpoint disc or the pin at the same coordinate. */
export function WeatherMarker({ location, hour }: WeatherMarkerProps): ReactElement {
  const styles = useStyles();
  const { describeHour, describeLocation } = useWeatherText();
  return (
    <View style={[styles.marker, { paddingTop: MARKER_PADDING + 2 * getMarkerOffsetY(location) }]}>
      <View
        accessible
        role="img"
        aria-label={`${describeLocation(location)}: ${describeHour(hour)}`}
        style={styles.pill}
      >
        <WeatherReading hour={hour} variant="marker" />
      </View>
    </View>
  );
}

/** Returns the distance in points from the coordinate down to the centre of its marker. */
export function getMarkerOffsetY({ endpoint, waypointName }: SampleLocation): number {
  if (endpoint) {
    return ENDPOINT_OFFSET_Y;
  }
  return waypointName === null ? 0 : PIN_OFFSET_Y;
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: { padding: MARKER_PADDING, pointerEvents: 'none' },
  pill: {
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${MARKER_COLORS.shadow}`,
  },
}));
