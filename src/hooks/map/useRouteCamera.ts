import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { computeFitCamera } from '../../map/computeFitCamera';
import type { EdgePadding, MapCamera } from '../../map/MapViewProps';
import type { MarkerBox } from '../../map/markerBoxes';
import type { MapSize } from '../../map/mercator';
import { MAP_FOOTER_HEIGHT } from '../../theme/metrics';
import type { Bounds } from '../../types/geometry';

const FIT_MARGIN = 8;

interface RouteCameraOptions {
  bounds: Bounds;
  markerBoxes: MarkerBox[];
  focus: Bounds | null;
  size: MapSize;
  insets: EdgePadding;
  /** The height of the legend and the notice, which lie below insets.top. */
  cardsHeight: number;
}

interface RouteCamera {
  /** The camera that the map last came to rest at. */
  camera: MapCamera;
  targetCamera: MapCamera;
  fitRoute: () => void;
  handleGestureStart: () => void;
  handleCameraChange: (camera: MapCamera) => void;
}

/**
 * Fits focus, or else the route. A new focus, size or insets always refits. Any other change, such
 * as an edit or a legend, refits only while the user has not moved the map.
 */
export function useRouteCamera(options: RouteCameraOptions): RouteCamera {
  const { bounds, markerBoxes, focus, size, insets, cardsHeight } = options;
  const padding = {
    top: insets.top + cardsHeight + FIT_MARGIN,
    right: insets.right + FIT_MARGIN,
    bottom: insets.bottom + MAP_FOOTER_HEIGHT,
    left: insets.left + FIT_MARGIN,
  };
  const fittedCamera = computeFitCamera(focus ?? bounds, markerBoxes, size, padding);

  const [targetCamera, setTargetCamera] = useState(fittedCamera);
  const [reportedCamera, setReportedCamera] = useState<MapCamera | null>(null);
  const hasUserMovedRef = useRef(false);
  const applyFit = useEffectEvent(() => setTargetCamera({ ...fittedCamera }));

  // Callers pass new objects on every render, so the effects compare values.
  const layoutKey = JSON.stringify([focus, size, insets]);
  useEffect(() => {
    hasUserMovedRef.current = false;
  }, [layoutKey]);

  const fittedCameraKey = JSON.stringify(fittedCamera);
  useEffect(() => {
    if (!hasUserMovedRef.current) {
      applyFit();
    }
  }, [layoutKey, fittedCameraKey]);

  return {
    camera: reportedCamera ?? targetCamera,
    targetCamera,
    fitRoute: () => {
      hasUserMovedRef.current = false;
      setTargetCamera(computeFitCamera(bounds, markerBoxes, size, padding));
    },
    handleGestureStart: () => {
      hasUserMovedRef.current = true;
    },
    handleCameraChange: setReportedCamera,
  };
}
