import type { ReactElement } from 'react';
import { AppBar } from '../components/common/AppBar';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { useRoutesQuery } from '../hooks/queries/useRoutesQuery';
import type { ScreenProps } from '../navigation/screenParams';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const { data: routes } = useRoutesQuery();
  return (
    <Screen>
      <AppBar />
      {routes?.map(({ id, name }) => (
        <ListRow
          key={id}
          title={name}
          onPress={() => navigation.navigate('RouteMap', { routeId: id })}
        />
      ))}
    </Screen>
  );
}
