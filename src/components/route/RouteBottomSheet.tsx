import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import {
  SHEET_HANDLE_HEIGHT,
  SHEET_LEVELS,
  SHEET_SECTIONS,
} from '../../hooks/route/computeSheetLayout';
import { useSheetScroll } from '../../hooks/route/useSheetScroll';
import { useBackButton } from '../../hooks/useBackButton';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, MOTION_DURATION_MS, RADII } from '../../theme/metrics';
import { SheetHandle } from '../common/SheetHandle';
import { Touchable } from '../common/Touchable';
import { CollapsibleSection } from './CollapsibleSection';
import type { SheetContainerProps } from './SheetContainerProps';

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

export function RouteBottomSheet({ sheet, renderSections }: SheetContainerProps): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { t } = useTranslation();
  const { level, setLevel, layout } = sheet;
  const levelIndex = SHEET_LEVELS.indexOf(level);
  const animatedIndex = useSharedValue(levelIndex);
  const { scrollViewRef, showPlan, handleScroll, handleSettle } = useSheetScroll(sheet);
  const sections = renderSections(showPlan);
  const snapPoints = useMemo(
    () => [layout.summary.height, layout.profile.height, layout.full.height],
    [layout.summary.height, layout.profile.height, layout.full.height],
  );
  useBackButton(() => setLevel('summary'), isFocused && level !== 'summary');

  // Changing the index prop makes the library write a shared value while it renders.
  const [initialIndex] = useState(levelIndex);
  const bottomSheetRef = useRef<BottomSheet>(null);
  useEffect(() => bottomSheetRef.current?.snapToIndex(levelIndex), [levelIndex]);

  const renderHandle = useCallback(() => {
    const nextLevel = SHEET_LEVELS[(levelIndex + 1) % SHEET_LEVELS.length];
    return (
      <Touchable
        aria-label={t(`route.showLevel.${nextLevel}`)}
        hitSlop={{ bottom: MIN_TOUCH_SIZE - SHEET_HANDLE_HEIGHT }}
        onPress={() => setLevel(nextLevel)}
        style={styles.handle}
      >
        <SheetHandle />
      </Touchable>
    );
  }, [levelIndex, setLevel, styles, t]);

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      ref={bottomSheetRef}
      index={initialIndex}
      animatedIndex={animatedIndex}
      snapPoints={snapPoints}
      animateOnMount={false}
      animationConfigs={ANIMATION_CONFIG}
      enableDynamicSizing={false}
      enableOverDrag={false}
      activeOffsetY={[-10, 10]}
      failOffsetX={[-10, 10]}
      handleComponent={renderHandle}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      onChange={index => handleSettle(SHEET_LEVELS[Math.max(index, 0)])}
    >
      <BottomSheetScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
      >
        {SHEET_SECTIONS.map(section => (
          <CollapsibleSection
            key={section}
            sheet={sheet}
            section={section}
            animatedIndex={animatedIndex}
          >
            {sections[section]}
          </CollapsibleSection>
        ))}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

/** Fades the map into the app bar, so that it does not show beside the full sheet's corners. */
function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [1.5, 2], [0, 1], 'clamp'),
  }));
  return <Animated.View style={[style, useStyles().backdrop, fadeStyle]} />;
}

/** The library's own background has a fixed English accessibility label. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.appBar, pointerEvents: 'none' },
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  handle: { height: SHEET_HANDLE_HEIGHT },
  content: { flexGrow: 1 },
}));
