import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { BUTTON_HEIGHT } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const BUTTONS = [
  { action: 'merge', icon: 'git-merge-outline', color: 'onAccentContainer', minRouteCount: 2 },
  { action: 'export', icon: 'share-outline', color: 'onAccentContainer', minRouteCount: 1 },
  { action: 'delete', icon: 'trash-outline', color: 'error', minRouteCount: 1 },
] as const;

export type RoutesAction = (typeof BUTTONS)[number]['action'];

interface SelectionToolbarProps {
  selectedCount: number;
  onAction: (action: RoutesAction) => void;
}

export function SelectionToolbar({ selectedCount, onAction }: SelectionToolbarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  return (
    <View role="toolbar" style={[styles.toolbar, { paddingBottom: insets.bottom }]}>
      {BUTTONS.map(({ action, icon, color, minRouteCount }) => (
        <Touchable
          key={action}
          disabled={selectedCount < minRouteCount}
          onPress={() => onAction(action)}
          style={styles.button}
        >
          <Icon name={icon} size={24} color={color} />
          <Text
            variant="footnoteStrong"
            color={color}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.label}
          >
            {t(`library.actions.${action}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  button: {
    flex: 1,
    maxWidth: 180,
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 8,
  },
  label: { textAlign: 'center' },
}));
