import { minIndex } from 'd3-array';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { findNearestPointIndex } from '../../geometry/pathLookup';
import type { LineHandle } from '../../hooks/editing/LineHandle';
import { useHandleControls } from '../../hooks/editing/useHandleControls';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import type { RoutePath } from '../../types/geometry';
import { clamp } from '../../utils/math';
import type { Plot } from '../profile/createPlot';

const GRIP_WIDTH = 20;
/** The touch area extends this far past the plot, and a touch this near a grip holds it. */
const TOUCH_RADIUS = MIN_TOUCH_SIZE / 2;

interface ProfileHandlesProps {
  path: RoutePath;
  plot: Plot;
  /** One handle, or two in route order. */
  handles: LineHandle[];
}

/** The handles over a profile. A tap or a horizontal drag anywhere moves the nearest one. */
export function ProfileHandles({ path, plot, handles }: ProfileHandlesProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { getAdjustableProps } = useHandleControls(path);
  const dragRef = useRef({ handleIndex: 0, offsetX: 0 });
  const lineXs = handles.map(
    handle => TOUCH_RADIUS + plot.distanceScale(path.cumDist[handle.pointIndex]),
  );
  const gripXs = positionGrips(lineXs, plot.width);

  function findNearestGrip(x: number): { handleIndex: number; isTouched: boolean } {
    const handleIndex = minIndex(gripXs, gripX => Math.abs(gripX - x));
    return { handleIndex, isTouched: Math.abs(gripXs[handleIndex] - x) <= TOUCH_RADIUS };
  }

  function moveHandle(handleIndex: number, x: number): void {
    const distanceM = plot.distanceScale.invert(x - TOUCH_RADIUS);
    handles[handleIndex].moveTo(findNearestPointIndex(path, distanceM));
  }

  // A vertical drag fails this gesture and scrolls the panel instead.
  const gesture = useCompetingGestures(
    usePanGesture({
      disableReanimated: true,
      activeOffsetX: [-4, 4],
      failOffsetY: [-12, 12],
      onBegin: ({ x }) => {
        const { handleIndex, isTouched } = findNearestGrip(x);
        dragRef.current = { handleIndex, offsetX: isTouched ? lineXs[handleIndex] - x : 0 };
      },
      onUpdate: ({ x }) => moveHandle(dragRef.current.handleIndex, x + dragRef.current.offsetX),
    }),
    useTapGesture({
      disableReanimated: true,
      onActivate: ({ x }) => {
        const { handleIndex, isTouched } = findNearestGrip(x);
        if (!isTouched) {
          moveHandle(handleIndex, x);
        }
      },
    }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.touchArea}>
        {handles.map((handle, index) => (
          <View key={handle.kind} style={[styles.line, { left: lineXs[index] }]} />
        ))}
        {handles.map((handle, index) => (
          <View
            key={handle.kind}
            {...getAdjustableProps(handle)}
            aria-label={t('editing.profileHandle', { label: handle.label })}
            style={[styles.handle, { left: gripXs[index] }]}
          >
            <View style={styles.grip}>
              <View style={styles.ridge} />
              <View style={styles.ridge} />
            </View>
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

/** Returns the grips' centres: on their lines, but inside the plot and clear of each other. */
function positionGrips(lineXs: number[], plotWidth: number): number[] {
  const clampToPlot = (x: number, margin: number): number =>
    clamp(x, TOUCH_RADIUS + margin, TOUCH_RADIUS + plotWidth - margin);
  const gripXs = lineXs.map(x => clampToPlot(x, GRIP_WIDTH / 2));
  if (gripXs.length < 2) {
    return gripXs;
  }
  const [leftX, rightX] = gripXs;
  const middleX = clampToPlot((leftX + rightX) / 2, GRIP_WIDTH);
  return [Math.min(leftX, middleX - GRIP_WIDTH / 2), Math.max(rightX, middleX + GRIP_WIDTH / 2)];
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchArea: { position: 'absolute', top: 0, bottom: 0, left: -TOUCH_RADIUS, right: -TOUCH_RADIUS },
  line: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.accentLine,
  },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    marginLeft: -TOUCH_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: {
    width: GRIP_WIDTH,
    height: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
  ridge: { width: 1.5, height: 14, borderRadius: RADII.pill, backgroundColor: colors.onAccent },
}));
