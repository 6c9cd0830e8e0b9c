import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { computeSectionOffset, type SheetLevel } from './computeSheetLayout';
import { usePlanAnchor } from './usePlanAnchor';
import type { RouteSheetState } from './useRouteSheet';

interface SheetScroll {
  scrollViewRef: RefObject<BottomSheetScrollViewMethods | null>;
  /** Raises the sheet and scrolls to the plan, or to where the user left it. */
  showPlan: () => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleSettle: (level: SheetLevel) => void;
}

/** Scrolls the bottom sheet's content, which can move only once it has settled at the full level. */
export function useSheetScroll({ level, setLevel, sectionHeights }: RouteSheetState): SheetScroll {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const isPlanRequestedRef = useRef(false);
  // Relative to the plan, because the sections above it change their height.
  const lastOffsetRef = useRef(0);
  const planOffset = computeSectionOffset('plan', sectionHeights);
  const updateAnchor = usePlanAnchor(scrollViewRef, planOffset, level === 'full');

  function showPlan(): void {
    if (level === 'full') {
      scrollViewRef.current?.scrollTo({ y: planOffset });
    } else {
      isPlanRequestedRef.current = true;
      setLevel('full');
    }
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    updateAnchor(event);
    if (level === 'full') {
      lastOffsetRef.current = event.nativeEvent.contentOffset.y - planOffset;
    }
  }

  function handleSettle(settledLevel: SheetLevel): void {
    setLevel(settledLevel);
    if (settledLevel !== 'full') {
      scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    } else if (isPlanRequestedRef.current) {
      scrollViewRef.current?.scrollTo({ y: planOffset + Math.max(lastOffsetRef.current, 0) });
    }
    isPlanRequestedRef.current = false;
  }

  return { scrollViewRef, showPlan, handleScroll, handleSettle };
}
