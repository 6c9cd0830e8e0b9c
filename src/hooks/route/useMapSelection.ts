import { useState } from 'react';
import { computeBounds } from '../../geometry/computeBounds';
import type { Bounds, IndexRange, PointColumns } from '../../types/geometry';
import type { RouteDetail, Waypoint } from '../../types/route';

/** A part of the route that the user picked from a list in the route sheet. */
export interface MapTarget {
  /** The lines to fit the map to. */
  lines?: PointColumns[];
  /** The part of the path to highlight on the map and the profile. */
  range?: IndexRange;
  waypoint?: Waypoint;
}

interface MapSelection extends MapTarget {
  bounds: Bounds;
  editVersion: number;
}

interface MapSelectionState {
  selection: MapSelection | null;
  selectTarget: (target: MapTarget) => Promise<void>;
  clearSelection: () => void;
}

/** An edit clears the selection, because its point indexes no longer apply. */
export function useMapSelection({ route: { editVersion } }: RouteDetail): MapSelectionState {
  const [selection, setSelection] = useState<MapSelection | null>(null);

  async function selectTarget(target: MapTarget): Promise<void> {
    // The camera follows changes of the bounds, so picking the same target again needs a reset.
    setSelection(null);
    const bounds = await computeBounds(
      target.lines ?? [],
      target.waypoint ? [target.waypoint] : [],
    );
    setSelection({ ...target, bounds, editVersion });
  }

  return {
    selection: selection?.editVersion === editVersion ? selection : null,
    selectTarget,
    clearSelection: () => setSelection(null),
  };
}
