import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import { useRouteLabels } from '../../hooks/library/useRouteLabels';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII } from '../../theme/metrics';
import type { Route } from '../../types/route';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { RouteSummary } from './RouteSummary';
import { SwipeToDelete } from './SwipeToDelete';

export interface RouteRowHandlers {
  onOpen: (route: Route) => void;
  onToggleSelection: (route: Route) => void;
  onDelete: (route: Route) => void;
}

interface RouteRowProps extends RouteRowHandlers {
  route: Route;
  isSelecting: boolean;
  isSelected: boolean;
  isSwiped: boolean;
  onSwipedChange: (routeId: string, isSwiped: boolean) => void;
}

export const RouteRow = memo(function RouteRow({
  route,
  isSelecting,
  isSelected,
  isSwiped,
  onSwipedChange,
  onOpen,
  onToggleSelection,
  onDelete,
}: RouteRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { accessibilityLabel } = useRouteLabels(route);

  function handlePress(): void {
    if (isSelecting) {
      onToggleSelection(route);
    } else {
      onOpen(route);
    }
  }

  function handleLongPress(): void {
    haptics.playEffect('longPress');
    onToggleSelection(route);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    switch (nativeEvent.actionName) {
      case 'select':
        return onToggleSelection(route);
      case 'delete':
        return onDelete(route);
    }
  }

  const accessibilityActions = [
    { name: 'select', label: t('library.select') },
    { name: 'delete', label: t('common.delete') },
  ];
  const checkbox = isSelected ? (
    <Icon name="checkmark-circle" size={24} color="accentLine" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="onSurfaceVariant" />
  );
  const chevron = (
    <Icon name="chevron-forward" size={18} color="onSurfaceVariant" style={styles.chevron} />
  );

  return (
    <SwipeToDelete
      itemId={route.id}
      isEnabled={!isSelecting}
      isSwiped={isSwiped}
      onSwipedChange={onSwipedChange}
      onDelete={() => onDelete(route)}
    >
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-label={accessibilityLabel}
        aria-checked={isSelecting ? isSelected : undefined}
        accessibilityActions={isSelecting ? [] : accessibilityActions}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={handlePress}
        onLongPress={handleLongPress}
        style={[styles.card, isSelected && styles.selected]}
      >
        <RouteSummary route={route} trailing={isSelecting ? checkbox : chevron} />
      </Touchable>
    </SwipeToDelete>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentLine, backgroundColor: colors.accentTint },
  // As wide as the checkbox, so that entering selection moves no text.
  chevron: { width: 24, textAlign: 'center' },
}));
