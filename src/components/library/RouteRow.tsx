import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { useAdapters } from '../../context/AdaptersContext';
import { useRouteLabels } from '../../hooks/library/useRouteLabels';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII } from '../../theme/metrics';
import type { Route } from '../../types/route';
import { Icon } from '../common/Icon';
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

/**
 * Uses gesture-handler's Pressable, which a swipe cancels. Its native button ignores aria props and
 * custom actions, so the View inside it is the accessibility element.
 */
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
      haptics.playEffect('selection');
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
      case 'activate':
        return handlePress();
      case 'select':
        return onToggleSelection(route);
      case 'delete':
        return onDelete(route);
    }
  }

  const accessibilityActions = isSelecting
    ? [{ name: 'activate', label: t(isSelected ? 'library.deselect' : 'library.select') }]
    : [
        { name: 'activate', label: t('library.open') },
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
      isOpen={isSwiped}
      onOpenChange={isOpen => onSwipedChange(route.id, isOpen)}
      onDelete={() => onDelete(route)}
    >
      <Pressable
        role="none"
        accessible={false}
        importantForAccessibility="no"
        onPress={handlePress}
        onLongPress={handleLongPress}
        style={styles.pressable}
      >
        {({ pressed }) => (
          <View
            accessible
            role={isSelecting ? 'checkbox' : 'button'}
            aria-label={accessibilityLabel}
            aria-checked={isSelecting ? isSelected : undefined}
            accessibilityActions={accessibilityActions}
            onAccessibilityAction={handleAccessibilityAction}
            style={[styles.card, isSelected && styles.selected, pressed && styles.pressed]}
          >
            <RouteSummary route={route} trailing={isSelecting ? checkbox : chevron} />
          </View>
        )}
      </Pressable>
    </SwipeToDelete>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  pressable: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentLine, backgroundColor: colors.accentTint },
  pressed: { backgroundColor: colors.surfaceVariant },
  // As wide as the checkbox, so that entering selection moves no text.
  chevron: { width: 24, textAlign: 'center' },
}));
