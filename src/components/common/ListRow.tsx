import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { ColorToken } from '../../theme/palettes';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorToken;
  /** Shown in place of an icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isHighlighted?: boolean;
  onPress?: () => void;
}

/** One row of a Card. It is a button when it has onPress. */
export function ListRow({
  title,
  subtitle,
  icon,
  iconColor = 'onAccentContainer',
  leading,
  trailing,
  isDestructive,
  isDisabled,
  isHighlighted,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const style = [styles.row, isHighlighted && styles.highlighted];
  const content = (
    <>
      {icon ? <Icon name={icon} color={isDestructive ? 'error' : iconColor} /> : leading}
      <View style={styles.text}>
        <Text variant="subtitle" color={isDestructive ? 'error' : 'onSurface'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="footnote" color="onSurfaceVariant">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable disabled={isDisabled} onPress={onPress} style={style} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={style} {...accessibilityProps}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  highlighted: { backgroundColor: colors.accentTint },
  text: { flex: 1 },
}));
