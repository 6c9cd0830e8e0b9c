import { line } from 'd3-shape';
import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useAdapters } from '../../context/AdaptersContext';
import type { GradeRun } from '../../geometry/findGradeRuns';
import { GRADE_COLORS, UNKNOWN_GRADE_COLOR } from '../../theme/gradeColors';
import { useTheme } from '../../theme/useTheme';

/** The distance in points over which one colour blends into the next. */
const BLEND_WIDTH = 2;
/** The SVG extends past the gradient by this much, so no rounding error exposes its edge. */
const BLEED = 2;

export type Curve = [x: number, y: number][];

interface GradeAreaProps {
  width: number;
  height: number;
  /** From left to right. */
  curves: Curve[];
  gradeRuns: GradeRun[];
  gridLineYs?: number[];
}

/**
 * Curves filled with slope colours, for use on the surface colour. GradientView fills only
 * rectangles, so an SVG shape in the surface colour covers the part above the curves.
 */
export const GradeArea = memo(function GradeArea({
  width,
  height,
  curves,
  gradeRuns,
  gridLineYs = [],
}: GradeAreaProps): ReactElement {
  const { GradientView } = useAdapters();
  const { colors } = useTheme();
  const id = useId();
  const inset = BLEND_WIDTH / 2 / width;
  const coverPath = buildCoverPath(curves, width, height);

  return (
    <View aria-hidden style={{ width, height }}>
      <GradientView
        width={width}
        height={height}
        colors={gradeRuns.flatMap(run => [getRunColor(run), getRunColor(run)])}
        locations={gradeRuns.flatMap(run => [run.startFraction + inset, run.endFraction - inset])}
      />
      <Svg
        width={width + 2 * BLEED}
        height={height + 2 * BLEED}
        viewBox={`${-BLEED} ${-BLEED} ${width + 2 * BLEED} ${height + 2 * BLEED}`}
        style={styles.cover}
      >
        <Defs>
          <LinearGradient id={`${id}fade`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.2} stopColor={colors.surface} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.surface} stopOpacity={0.3} />
          </LinearGradient>
          <ClipPath id={`${id}cover`}>
            <Path d={coverPath} />
          </ClipPath>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${id}fade)`} />
        <Path d={coverPath} fill={colors.surface} />
        <Path
          d={gridLineYs.map(y => `M0 ${y}H${width}`).join('')}
          stroke={colors.outline}
          clipPath={`url(#${id}cover)`}
        />
        <Path
          d={curves.map(buildLinePath).join('')}
          fill="none"
          stroke={colors.onSurface}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

function getRunColor({ band }: GradeRun): string {
  return band ? GRADE_COLORS[band] : UNKNOWN_GRADE_COLOR;
}

function buildLinePath(curve: Curve): string {
  return line().digits(1)(curve) ?? '';
}

/** Outlines everything but the areas under the curves. */
function buildCoverPath(curves: Curve[], width: number, height: number): string {
  const bottom = height + BLEED;
  const right = width + BLEED;
  const silhouette = curves.flatMap((curve): Curve => [
    [curve[0][0], bottom],
    ...curve,
    [curve[curve.length - 1][0], bottom],
  ]);
  return `${buildLinePath([[-BLEED, -BLEED], [-BLEED, bottom], ...silhouette, [right, bottom], [right, -BLEED]])}Z`;
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', top: -BLEED, left: -BLEED },
});
