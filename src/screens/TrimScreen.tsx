import type { ReactElement } from 'react';
import { TrimEditor } from '../components/editing/TrimEditor';
import { RouteLoader } from '../components/route/RouteLoader';
import type { ScreenProps } from '../navigation/screenParams';

export function TrimScreen({ route: { params } }: ScreenProps<'Trim'>): ReactElement {
  return (
    <RouteLoader routeId={params.routeId}>
      {detail => <TrimEditor initialDetail={detail} styleId={params.styleId} />}
    </RouteLoader>
  );
}
