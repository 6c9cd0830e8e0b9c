import type { ReactNode } from 'react';
import type { SheetSection } from '../../hooks/route/computeSheetLayout';
import type { RouteSheetState } from '../../hooks/route/useRouteSheet';

/** The props of both forms of the route sheet: the bottom sheet and the side panel. */
export interface SheetContainerProps {
  sheet: RouteSheetState;
  /** Receives the function that brings the plan into view. */
  renderSections: (showPlan: () => void) => Record<SheetSection, ReactNode>;
}
