import type { MapMarker } from '../../map/MapViewProps';
import { createScreenProjection, type MapPoint, type Viewport } from '../../map/mercator';
import type { LocationForecast } from '../../planning/forecastLookup';
import { WeatherMarker } from './WeatherMarker';

const MARKER_WIDTH = 58;
const MARKER_HEIGHT = 26;

/** Returns a marker for each forecast, except those that would overlap an earlier one. */
export function buildWeatherMarkers(
  forecasts: LocationForecast[],
  viewport: Viewport,
): MapMarker[] {
  const project = createScreenProjection(viewport);
  const centers: MapPoint[] = [];
  const markers: MapMarker[] = [];
  for (const [index, { location, hour }] of forecasts.entries()) {
    const center = project(location);
    if (hour && !centers.some(other => isOverlapping(center, other))) {
      centers.push(center);
      markers.push({
        id: `weather-${index}`,
        coordinate: location,
        anchor: 'center',
        view: <WeatherMarker location={location} hour={hour} />,
      });
    }
  }
  return markers;
}

function isOverlapping(first: MapPoint, second: MapPoint): boolean {
  return (
    Math.abs(first.x - second.x) < MARKER_WIDTH && Math.abs(first.y - second.y) < MARKER_HEIGHT
  );
}
