import type { ReactElement } from 'react';
import { MoveStartEditor } from '../components/editing/MoveStartEditor';
import { RouteLoader } from '../components/route/RouteLoader';
import type { ScreenProps } from '../navigation/screenParams';

export function MoveStartScreen({ route: { params } }: ScreenProps<'MoveStart'>): ReactElement {
  return (
    <RouteLoader routeId={params.routeId}>
      {detail => <MoveStartEditor initialDetail={detail} styleId={params.styleId} />}
    </RouteLoader>
  );
}
