import { tickStep } from 'd3-array';
import type { AccessibilityProps } from 'react-native';
import { useFormatter } from '../../context/SettingsContext';
import { offsetPointIndex } from '../../geometry/handleIndexes';
import type { RoutePath } from '../../types/geometry';
import type { LineHandle } from './LineHandle';

/** A nudge is a round distance of about 1/500 of the route, which is finer than a drag. */
const NUDGE_COUNT = 500;
/** In kilometres or miles. */
const MIN_NUDGE = 0.01;
/** A screen reader's swipe replaces the drag, so it crosses the route in about 50 steps. */
const NUDGES_PER_SWIPE = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface HandleControls {
  /** Formats the distance along the route with enough digits to show one nudge. */
  formatPosition: (handle: LineHandle) => string;
  /** A negative nudgeCount moves towards the start. */
  nudgeHandle: (handle: LineHandle, nudgeCount: number) => void;
  getAdjustableProps: (handle: LineHandle) => AccessibilityProps;
}

/** The ways to read and move a handle without a drag. */
export function useHandleControls(path: RoutePath): HandleControls {
  const { units, formatQuantity } = useFormatter();
  const unitSizeM = units.distance.size;
  const nudge = Math.max(tickStep(0, path.distanceM / unitSizeM, NUDGE_COUNT), MIN_NUDGE);

  function formatPosition({ pointIndex }: LineHandle): string {
    return formatQuantity(path.cumDist[pointIndex], units.distance, nudge < 0.1 ? 2 : 1);
  }

  function nudgeHandle(handle: LineHandle, nudgeCount: number): void {
    handle.moveTo(offsetPointIndex(path, handle.pointIndex, nudgeCount * nudge * unitSizeM));
  }

  return {
    formatPosition,
    nudgeHandle,
    getAdjustableProps: handle => ({
      accessible: true,
      // iOS derives no adjustable trait from role="slider".
      accessibilityRole: 'adjustable',
      'aria-valuetext': formatPosition(handle),
      accessibilityActions: ACCESSIBILITY_ACTIONS,
      onAccessibilityAction: ({ nativeEvent }) =>
        nudgeHandle(
          handle,
          nativeEvent.actionName === 'increment' ? NUDGES_PER_SWIPE : -NUDGES_PER_SWIPE,
        ),
    }),
  };
}
