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
/** From the coordinate down to the centre of the pill. */
export const PILL_OFFSET_Y = 23;

interface WeatherMarkerProps {
  location: SampleLocation;
  hour: ForecastHour;
}

/** Sits below its coordinate, which leaves the arrow, endpoint or pin there visible. */
export function WeatherMarker({ location, hour }: WeatherMarkerProps): ReactElement {
  const styles = useStyles();
  const { describeHour, describeLocation } = useWeatherText();
  return (
    <View style={styles.marker}>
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

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    padding: MARKER_PADDING,
    paddingTop: MARKER_PADDING + 2 * PILL_OFFSET_Y,
    pointerEvents: 'none',
  },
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
