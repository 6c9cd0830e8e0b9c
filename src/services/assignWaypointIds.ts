import { v4 as createUuid } from 'uuid';
import type { Waypoint, WaypointDraft } from '../types/route';

/** Uses one UUID for the whole list, because each UUID is a synchronous native call on a phone. */
export function assignWaypointIds(drafts: WaypointDraft[]): Waypoint[] {
  const idPrefix = createUuid();
  return drafts.map((draft, index) => ({ ...draft, id: `${idPrefix}/${index}` }));
}
