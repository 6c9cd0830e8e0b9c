import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { computeSectionOffset, SHEET_LEVELS } from '../../hooks/route/computeSheetLayout';
import { RouteSheetSection, type RouteSheetSectionProps } from './RouteSheetSection';

const LEVEL_INDEXES = SHEET_LEVELS.map((_, index) => index);

interface CollapsibleSectionProps extends RouteSheetSectionProps {
  /** The sheet's position, as a fractional index into SHEET_LEVELS. */
  animatedIndex: SharedValue<number>;
}

/**
 * A section that fades out at the levels that omit it, and slides over the omitted sections above
 * it. Neither changes the layout, so the heights of the levels stay constant during a drag.
 */
export function CollapsibleSection({
  animatedIndex,
  ...sectionProps
}: CollapsibleSectionProps): ReactElement {
  const { section } = sectionProps;
  const { layout, level, sectionHeights } = sectionProps.sheet;
  const sectionsByLevel = SHEET_LEVELS.map(name => layout[name].visibleSections);
  const visibilities = sectionsByLevel.map(sections => (sections.includes(section) ? 1 : 0));
  const translations = sectionsByLevel.map(
    sections =>
      computeSectionOffset(section, sectionHeights, sections) -
      computeSectionOffset(section, sectionHeights),
  );
  const animatedStyle = useAnimatedStyle(() => {
    const index = animatedIndex.get();
    return {
      // Squared, so that two sections are both faint while one replaces the other.
      opacity: interpolate(index, LEVEL_INDEXES, visibilities, 'clamp') ** 2,
      transform: [{ translateY: interpolate(index, LEVEL_INDEXES, translations, 'clamp') }],
    };
  });
  const isHidden = !layout[level].visibleSections.includes(section);

  return (
    <Animated.View
      aria-hidden={isHidden}
      style={[section === 'plan' && styles.fill, isHidden && styles.hidden, animatedStyle]}
    >
      <RouteSheetSection {...sectionProps} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  hidden: { pointerEvents: 'none' },
});
