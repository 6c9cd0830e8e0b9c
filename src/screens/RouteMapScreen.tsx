import type { ReactElement } from 'react';
import { RouteLoader } from '../components/route/RouteLoader';
import { RouteOverview } from '../components/route/RouteOverview';
import type { ScreenProps } from '../navigation/screenParams';

export function RouteMapScreen({ route: { params } }: ScreenProps<'RouteMap'>): ReactElement {
  return (
    <RouteLoader routeId={params.routeId}>
      {detail => <RouteOverview detail={detail} />}
    </RouteLoader>
  );
}
