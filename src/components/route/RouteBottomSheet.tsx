import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHEET_HANDLE_HEIGHT, SHEET_LEVELS } from '../../hooks/route/useRouteSheet';
import { useBackButton } from '../../hooks/useBackButton';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, MOTION_DURATION_MS, RADII } from '../../theme/metrics';
import { SheetHandle } from '../common/SheetHandle';
import { Touchable } from '../common/Touchable';
import type { RouteSheetProps } from './RouteSheetProps';
import { useRouteSheetStyles } from './useRouteSheetStyles';

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

export function RouteBottomSheet({
  sheet,
  renderSummary,
  profile,
  plan,
}: RouteSheetProps): ReactElement {
  const styles = useStyles();
  const sheetStyles = useRouteSheetStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { t } = useTranslation();
  const { level, setLevel, heights } = sheet;
  const levelIndex = SHEET_LEVELS.indexOf(level);
  const scrollView = useRef<BottomSheetScrollViewMethods>(null);
  const isPlanRequested = useRef(false);
  const snapPoints = useMemo(
    () => [heights.summary, heights.profile, heights.full],
    [heights.summary, heights.profile, heights.full],
  );
  useBackButton(() => setLevel('summary'), isFocused && level !== 'summary');

  // Changing the index prop makes the library write a shared value while it renders.
  const [initialIndex] = useState(levelIndex);
  const bottomSheet = useRef<BottomSheet>(null);
  useEffect(() => bottomSheet.current?.snapToIndex(levelIndex), [levelIndex]);

  // The next section would otherwise show in the safe area below the current one.
  const animatedIndex = useSharedValue(levelIndex);
  const profileStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [0, 0.2], [0, 1], 'clamp'),
  }));
  const planStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [1, 1.2], [0, 1], 'clamp'),
  }));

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

  function scrollToPlan(): void {
    scrollView.current?.scrollTo({ y: sheet.planOffset });
  }

  // The content scrolls only once the sheet has settled at its full height.
  function showPlan(): void {
    if (level === 'full') {
      scrollToPlan();
    } else {
      isPlanRequested.current = true;
      setLevel('full');
    }
  }

  function handleSettle(index: number): void {
    const settledLevel = SHEET_LEVELS[Math.max(index, 0)];
    setLevel(settledLevel);
    if (settledLevel !== 'full') {
      scrollView.current?.scrollTo({ y: 0, animated: false });
    } else if (isPlanRequested.current) {
      scrollToPlan();
    }
    isPlanRequested.current = false;
  }

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      ref={bottomSheet}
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
      backgroundComponent={SheetBackground}
      onChange={handleSettle}
    >
      <BottomSheetScrollView
        ref={scrollView}
        contentContainerStyle={sheetStyles.content}
        keyboardShouldPersistTaps="handled"
      >
        <View onLayout={sheet.handleSummaryLayout} style={sheetStyles.section}>
          {renderSummary(showPlan)}
        </View>
        <Animated.View
          onLayout={sheet.handleProfileLayout}
          aria-hidden={level === 'summary'}
          style={[sheetStyles.section, profileStyle]}
        >
          {profile}
        </Animated.View>
        <Animated.View
          aria-hidden={level !== 'full'}
          style={[sheetStyles.plan, { paddingBottom: insets.bottom + 16 }, planStyle]}
        >
          {plan}
        </Animated.View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

/** The library's own background has a fixed English accessibility label. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  handle: { height: SHEET_HANDLE_HEIGHT },
}));
