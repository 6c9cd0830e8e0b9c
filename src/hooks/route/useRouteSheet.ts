import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutSize } from '../useLayoutSize';
import { useSidePanelWidth } from '../useSidePanelWidth';
import {
  computeSheetLayout,
  type SheetLayout,
  type SheetLevel,
  type SheetSection,
} from './computeSheetLayout';

/** Used until the sections are measured. */
const ESTIMATED_SECTION_HEIGHTS = { stats: 102, weather: 0, planLink: 56, profile: 220, plan: 0 };

export interface RouteSheetState {
  level: SheetLevel;
  setLevel: (level: SheetLevel) => void;
  layout: SheetLayout;
  sectionHeights: Record<SheetSection, number>;
  /** The height of the map that the sheet covers. At the full level it stays as at the profile. */
  mapInset: number;
  isMapCovered: boolean;
  /** null when the route sheet is a bottom sheet. */
  sidePanelWidth: number | null;
  handleContainerLayout: (event: LayoutChangeEvent) => void;
  handleSectionLayout: (section: SheetSection, event: LayoutChangeEvent) => void;
}

/** Tracks the route sheet's level and derives each level's layout from the measured sections. */
export function useRouteSheet(): RouteSheetState {
  const bottomInset = useSafeAreaInsets().bottom;
  const sidePanelWidth = useSidePanelWidth();
  const [level, setLevel] = useState<SheetLevel>('summary');
  const [{ height: containerHeight }, handleContainerLayout] = useLayoutSize(useWindowDimensions());
  const [sectionHeights, setSectionHeights] = useState(ESTIMATED_SECTION_HEIGHTS);
  const layout = computeSheetLayout({ containerHeight, bottomInset, sectionHeights });

  function handleSectionLayout(section: SheetSection, { nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // Every view of a hidden screen has the width 0.
    if (width > 0) {
      setSectionHeights(heights => ({ ...heights, [section]: height }));
    }
  }

  return {
    level,
    setLevel,
    layout,
    sectionHeights,
    mapInset: sidePanelWidth ? bottomInset : layout[level === 'full' ? 'profile' : level].height,
    isMapCovered: !sidePanelWidth && level === 'full',
    sidePanelWidth,
    handleContainerLayout,
    handleSectionLayout,
  };
}
