import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { MAX_ROUTE_NAME_LENGTH } from '../../constants/limits';
import { useAdapters } from '../../context/AdaptersContext';
import { mergeRoutes } from '../../services/mergeRoutes';
import { showSnackbar } from '../../stores/snackbarStore';
import type { Route } from '../../types/route';
import { useRouteWrite } from '../queries/useRouteWrite';

interface MergeForm {
  orderedRoutes: Route[];
  moveRoute: (fromIndex: number, toIndex: number) => void;
  initialName: string;
  setName: (name: string) => void;
  nameError: string | undefined;
  submitMerge: () => void;
}

export function useMergeForm(routes: Route[], onMerged: (route: Route) => void): MergeForm {
  const adapters = useAdapters();
  const runWrite = useRouteWrite();
  const { t } = useTranslation();
  const joinedNames = routes.map(route => route.name).join(' + ');
  const initialName =
    joinedNames.length <= MAX_ROUTE_NAME_LENGTH ? joinedNames : t('library.merge.defaultName');
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [orderedRoutes, setOrderedRoutes] = useState(routes);
  const trimmedName = name.trim();

  function moveRoute(fromIndex: number, toIndex: number): void {
    const movedRoute = orderedRoutes[fromIndex];
    const reorderedRoutes = orderedRoutes.filter(route => route !== movedRoute);
    reorderedRoutes.splice(toIndex, 0, movedRoute);
    setOrderedRoutes(reorderedRoutes);
    adapters.haptics.playEffect('selection');
    AccessibilityInfo.announceForAccessibility(
      t('library.merge.position', { name: movedRoute.name, position: toIndex + 1 }),
    );
  }

  function submitMerge(): void {
    setHasSubmitted(true);
    if (trimmedName === '') {
      return;
    }
    runWrite(async () => {
      const routeIds = orderedRoutes.map(route => route.id);
      const mergedRoute = await mergeRoutes(adapters, routeIds, trimmedName);
      adapters.haptics.playEffect('success');
      showSnackbar({ text: t('library.merge.merged') });
      onMerged(mergedRoute);
    });
  }

  const nameError = hasSubmitted && trimmedName === '' ? t('common.nameRequired') : undefined;
  return { orderedRoutes, moveRoute, initialName, setName, nameError, submitMerge };
}
