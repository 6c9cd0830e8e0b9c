import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { computeFitCamera } from '../../map/computeFitCamera';
import type { EdgePadding, MapCamera } from '../../map/MapViewProps';
import type { MapSize } from '../../map/mercator';
import { listPinBoxes } from '../../map/waypointPlacement';
import type { Bounds } from '../../types/geometry';
import type { Waypoint } from '../../types/route';

const FIT_MARGIN = 8;
/** Clears the attribution and the scale bar. */
const BOTTOM_FIT_MARGIN = 32;

interface RouteCameraOptions {
  bounds: Bounds;
  waypoints: Waypoint[];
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
  const { bounds, waypoints, focus, size, insets, cardsHeight } = options;
  const { top, right, bottom, left } = insets;
  const padding = useMemo(
    () => ({
      top: top + cardsHeight + FIT_MARGIN,
      right: right + FIT_MARGIN,
      bottom: bottom + BOTTOM_FIT_MARGIN,
      left: left + FIT_MARGIN,
    }),
    [top, right, bottom, left, cardsHeight],
  );
  const routeCamera = useMemo(
    () => computeFitCamera(bounds, listPinBoxes(waypoints, bounds), size, padding),
    [bounds, waypoints, size, padding],
  );
  const fittedCamera = focus
    ? computeFitCamera(focus, listPinBoxes(waypoints, focus), size, padding)
    : routeCamera;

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
      setTargetCamera({ ...routeCamera });
    },
    handleGestureStart: () => {
      hasUserMovedRef.current = true;
    },
    handleCameraChange: setReportedCamera,
  };
}
