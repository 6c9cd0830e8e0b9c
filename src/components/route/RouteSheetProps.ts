import type { ReactNode } from 'react';
import type { RouteSheetState } from '../../hooks/route/useRouteSheet';

/** The route sheet's three sections, from the top. It is a bottom sheet or a side panel. */
export interface RouteSheetProps {
  sheet: RouteSheetState;
  /** Receives the function that brings the plan into view. */
  renderSummary: (showPlan: () => void) => ReactNode;
  profile: ReactNode;
  plan: ReactNode;
}
