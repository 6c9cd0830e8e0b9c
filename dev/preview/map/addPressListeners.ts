import type { MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';
import type { MapViewProps } from '../../../src/map/MapViewProps';

const LONG_PRESS_DURATION_MS = 500;
const CANCELLING_EVENTS = ['mouseup', 'touchend', 'touchcancel', 'dragstart', 'remove'] as const;

/** Reports presses outside markers. maplibre-gl has no long-press event of its own. */
export function addPressListeners(
  map: MapLibreMap,
  { onPress, onLongPress }: Pick<MapViewProps, 'onPress' | 'onLongPress'>,
): void {
  let timeoutId: number | undefined;
  let isLongPress = false;

  const cancelTimer = (): void => window.clearTimeout(timeoutId);
  const startTimer = (event: MapMouseEvent | MapTouchEvent): void => {
    cancelTimer();
    isLongPress = false;
    const isMultiTouch = 'points' in event && event.points.length > 1;
    if (event.originalEvent.target === map.getCanvas() && !isMultiTouch) {
      timeoutId = window.setTimeout(() => {
        isLongPress = true;
        onLongPress({ lat: event.lngLat.lat, lon: event.lngLat.lng });
      }, LONG_PRESS_DURATION_MS);
    }
  };

  map.on('mousedown', startTimer);
  map.on('touchstart', startTimer);
  CANCELLING_EVENTS.forEach(eventName => map.on(eventName, cancelTimer));
  map.on('click', event => {
    if (event.originalEvent.target === map.getCanvas() && !isLongPress) {
      onPress({ lat: event.lngLat.lat, lon: event.lngLat.lng });
    }
  });
}
