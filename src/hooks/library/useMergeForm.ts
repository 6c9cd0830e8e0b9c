import type { TFunction } from 'i18next';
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
  /** Follows the order until the user types a name. */
  suggestedName: string;
  hasTypedName: boolean;
  setName: (name: string) => void;
  nameError: string | undefined;
  submitMerge: () => void;
}

export function useMergeForm(routes: Route[], onMerged: (route: Route) => void): MergeForm {
  const adapters = useAdapters();
  const runWrite = useRouteWrite();
  const { t } = useTranslation();
  const [suggestedName, setSuggestedName] = useState(() => suggestName(routes, t));
  const [typedName, setTypedName] = useState<string | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [orderedRoutes, setOrderedRoutes] = useState(routes);
  const name = (typedName ?? suggestedName).trim();

  function moveRoute(fromIndex: number, toIndex: number): void {
    const movedRoute = orderedRoutes[fromIndex];
    const reorderedRoutes = orderedRoutes.filter(route => route !== movedRoute);
    reorderedRoutes.splice(toIndex, 0, movedRoute);
    setOrderedRoutes(reorderedRoutes);
    if (typedName === null) {
      setSuggestedName(suggestName(reorderedRoutes, t));
    }
    adapters.haptics.playEffect('selection');
    AccessibilityInfo.announceForAccessibility(
      t('library.merge.position', { name: movedRoute.name, position: toIndex + 1 }),
    );
  }

  function submitMerge(): void {
    setHasSubmitted(true);
    if (name === '') {
      return;
    }
    runWrite(async () => {
      const routeIds = orderedRoutes.map(route => route.id);
      const mergedRoute = await mergeRoutes(adapters, routeIds, name);
      adapters.haptics.playEffect('success');
      onMerged(mergedRoute);
      showSnackbar({ text: t('library.merge.merged') });
    });
  }

  const nameError = hasSubmitted && name === '' ? t('common.nameRequired') : undefined;
  return {
    orderedRoutes,
    moveRoute,
    suggestedName,
    hasTypedName: typedName !== null,
    setName: setTypedName,
    nameError,
    submitMerge,
  };
}

function suggestName(routes: Route[], t: TFunction): string {
  const joinedNames = routes.map(route => route.name).join(' + ');
  return joinedNames.length <= MAX_ROUTE_NAME_LENGTH ? joinedNames : t('library.merge.defaultName');
}
