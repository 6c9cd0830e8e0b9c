import type { IndexRange } from '../../types/geometry';

/** A movable point of the route. The map, the profile and a stepper all show the same one. */
export interface LineHandle {
  kind: 'start' | 'finish' | 'split';
  label: string;
  pointIndex: number;
  /** The points that it can move to. */
  limits: IndexRange;
  /** Lets a drag on the map pass between the two ends of a loop. */
  wrapsAround?: boolean;
  /** Accepts any index of the path and stops at the limits. */
  moveTo: (pointIndex: number) => void;
}
