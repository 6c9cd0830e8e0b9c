import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { useStackNavigation } from '../navigation/screenParams';
import { hideSnackbar } from '../stores/snackbarStore';
import type { Route } from '../types/route';

/** Returns the function that shows a route on Route Map. Its identity is stable. */
export function useOpenRoute(): (route: Route) => void {
  const navigation = useStackNavigation();
  return useCallback(
    route => {
      Keyboard.dismiss();
      // A message about the previous route, or its Undo, would seem to apply to this one.
      hideSnackbar();
      navigation.navigate('RouteMap', { routeId: route.id });
    },
    [navigation],
  );
}
