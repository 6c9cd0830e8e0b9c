import type { ReactElement } from 'react';
import { SplitEditor } from '../components/editing/SplitEditor';
import { RouteLoader } from '../components/route/RouteLoader';
import type { ScreenProps } from '../navigation/screenParams';

export function SplitScreen({ route: { params } }: ScreenProps<'Split'>): ReactElement {
  return (
    <RouteLoader routeId={params.routeId}>
      {detail => <SplitEditor initialDetail={detail} styleId={params.styleId} />}
    </RouteLoader>
  );
}
