import type { RouteDetail } from '../../types/route';
import type { MapStyleId } from '../../types/settings';

export interface EditorProps {
  initialDetail: RouteDetail;
  styleId: MapStyleId;
}
