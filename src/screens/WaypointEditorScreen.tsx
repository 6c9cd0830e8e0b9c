import type { ReactElement } from 'react';
import { RouteLoader } from '../components/route/RouteLoader';
import { WaypointEditor } from '../components/waypoint/WaypointEditor';
import type { ScreenProps } from '../navigation/screenParams';

export function WaypointEditorScreen({
  route: { params },
}: ScreenProps<'WaypointEditor'>): ReactElement {
  return (
    <RouteLoader routeId={params.routeId}>
      {detail => (
        <WaypointEditor
          initialDetail={detail}
          waypoint={params.waypoint}
          styleId={params.styleId}
        />
      )}
    </RouteLoader>
  );
}
