import { useState } from 'react';
import { computeBounds } from '../../geometry/computeBounds';
import type { Bounds, IndexRange, PointColumns } from '../../types/geometry';
import type { RouteDetail, Waypoint } from '../../types/route';

export interface TargetGeometry {
  /** The lines to fit the map to. */
  lines?: PointColumns[];
  /** The part of the path to highlight on the map and the profile. */
  range?: IndexRange;
  waypoint?: Waypoint;
}

/** A part of the route that the user picked from a list, with the text of its row. */
export interface MapTarget extends TargetGeometry {
  title: string;
  subtitle: string;
}

interface MapSelection extends MapTarget {
  bounds: Bounds;
  editVersion: number;
}

export interface MapSelectionState {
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
