import type { OverlayMarker } from '../../map/markerBoxes';
import type { LocationForecast } from '../../planning/forecastLookup';
import { PILL_OFFSET_Y, WeatherMarker } from './WeatherMarker';

/** At the default text size. */
const PILL_WIDTH = 60;
const PILL_HEIGHT = 26;

/** Returns a marker for each location that has a forecast. */
export function buildWeatherMarkers(
  forecasts: LocationForecast[],
  fontScale: number,
): OverlayMarker[] {
  const halfWidth = (PILL_WIDTH * fontScale) / 2;
  const halfHeight = (PILL_HEIGHT * fontScale) / 2;
  const extent = {
    top: halfHeight - PILL_OFFSET_Y,
    right: halfWidth,
    bottom: halfHeight + PILL_OFFSET_Y,
    left: halfWidth,
  };
  return forecasts.flatMap(({ location, hour }, index) =>
    hour
      ? {
          id: `weather-${index}`,
          coordinate: location,
          anchor: 'center',
          extent,
          view: <WeatherMarker location={location} hour={hour} />,
        }
      : [],
  );
}
