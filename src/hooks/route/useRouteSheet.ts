import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutSize } from '../useLayoutSize';
import { useSidePanelWidth } from '../useSidePanelWidth';

export const SHEET_LEVELS = ['summary', 'profile', 'full'] as const;
export type SheetLevel = (typeof SHEET_LEVELS)[number];

export const SHEET_HANDLE_HEIGHT = 24;
/** Below the full level, the sheet leaves this much of the map visible. */
const MIN_MAP_HEIGHT = 64;

type LayoutHandler = (event: LayoutChangeEvent) => void;

export interface RouteSheetState {
  level: SheetLevel;
  setLevel: (level: SheetLevel) => void;
  heights: Record<SheetLevel, number>;
  /** The height of the map that the sheet covers. At the full level it stays as at the profile. */
  mapInset: number;
  /** The scroll offset at which the plan begins. */
  planOffset: number;
  sidePanelWidth: number | null;
  handleContainerLayout: LayoutHandler;
  handleSummaryLayout: LayoutHandler;
  handleProfileLayout: LayoutHandler;
}

/** Tracks the route sheet's level and derives each level's height from the measured content. */
export function useRouteSheet(): RouteSheetState {
  const insets = useSafeAreaInsets();
  const sidePanelWidth = useSidePanelWidth();
  const [level, setLevel] = useState<SheetLevel>('summary');
  const [container, handleContainerLayout] = useLayoutSize(useWindowDimensions());
  const [summary, handleSummaryLayout] = useLayoutSize({ width: 0, height: 150 });
  const [profile, handleProfileLayout] = useLayoutSize({ width: 0, height: 220 });

  const maxHeight = Math.max(container.height - MIN_MAP_HEIGHT, SHEET_HANDLE_HEIGHT);
  const summaryHeight = SHEET_HANDLE_HEIGHT + summary.height + insets.bottom;
  // The levels must differ in height, even when both are cut to the maximum.
  const heights = {
    summary: Math.min(summaryHeight, maxHeight - 1),
    profile: Math.min(summaryHeight + profile.height, maxHeight),
    full: Math.max(container.height, maxHeight + 1),
  };

  return {
    level,
    setLevel,
    heights,
    mapInset: sidePanelWidth ? insets.bottom : heights[level === 'summary' ? 'summary' : 'profile'],
    planOffset: summary.height + profile.height,
    sidePanelWidth,
    handleContainerLayout,
    handleSummaryLayout,
    handleProfileLayout,
  };
}
