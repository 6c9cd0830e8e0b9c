import type { GradeBand } from '../geometry/grade';

export const GRADE_COLORS: Record<GradeBand, string> = {
  flat: '#22A559',
  gentle: '#F5C518',
  moderate: '#F78C1F',
  steep: '#E5392F',
  extreme: '#8F1520',
};

/** Colours the parts of a line or profile that have no elevation. */
export const UNKNOWN_GRADE_COLOR = '#9CA3AF';
