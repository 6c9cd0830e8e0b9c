import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/screenParams';
import type { RouteDetail } from '../../types/route';
import type { MapStyleId } from '../../types/settings';
import { AppBar } from '../common/AppBar';
import { IconButton } from '../common/IconButton';

interface RouteAppBarProps {
  detail: RouteDetail;
  styleId: MapStyleId;
}

export function RouteAppBar({ detail, styleId }: RouteAppBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <AppBar
      title={detail.route.name}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          color="onAppBar"
          label={t('route.menu')}
          onPress={() => navigation.navigate('Trim', { routeId: detail.route.id, styleId })}
        />
      }
    />
  );
}
