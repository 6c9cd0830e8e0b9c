import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteDetailQuery } from '../../hooks/queries/useRouteDetailQuery';
import { useStackNavigation } from '../../navigation/screenParams';
import type { RouteDetail } from '../../types/route';
import { AppBar } from '../common/AppBar';
import { Screen } from '../common/Screen';
import { StateMessage } from '../common/StateMessage';
import { RouteSkeleton } from './RouteSkeleton';

interface RouteLoaderProps {
  routeId: string;
  children: (detail: RouteDetail) => ReactElement;
}

/** The root of a screen about one route. Shows the loading, failure and not-found states. */
export function RouteLoader({ routeId, children }: RouteLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { data: detail, isPending, isError, refetch } = useRouteDetailQuery(routeId);
  if (detail) {
    return <Screen key={routeId}>{children(detail)}</Screen>;
  }

  return (
    <Screen>
      <AppBar title="" onBack={navigation.goBack} />
      {isPending && <RouteSkeleton />}
      {isError && (
        <StateMessage
          icon="alert-circle-outline"
          tone="error"
          title={t('route.loadErrorTitle')}
          message={t('route.loadErrorMessage')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {detail === null && (
        <StateMessage
          icon="mdi:map-marker-question-outline"
          title={t('route.notFoundTitle')}
          message={t('route.notFoundMessage')}
          action={{ label: t('common.backToLibrary'), onPress: navigation.popToTop }}
        />
      )}
    </Screen>
  );
}
