import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

/**
 * Keeps a scrolled plan at its position on screen when a section above it changes its height.
 * Returns the scroll view's onScroll handler.
 */
export function usePlanAnchor(
  scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  planOffset: number,
  isEnabled = true,
): (event: NativeSyntheticEvent<NativeScrollEvent>) => void {
  const positionRef = useRef({ scrollOffset: 0, planOffset });

  useLayoutEffect(() => {
    const position = positionRef.current;
    const shift = planOffset - position.planOffset;
    if (isEnabled && shift !== 0 && position.scrollOffset > 0) {
      position.scrollOffset = Math.max(position.scrollOffset + shift, 0);
      scrollViewRef.current?.scrollTo({ y: position.scrollOffset, animated: false });
    }
    position.planOffset = planOffset;
  }, [isEnabled, planOffset, scrollViewRef]);

  return ({ nativeEvent }) => {
    positionRef.current.scrollOffset = nativeEvent.contentOffset.y;
  };
}
