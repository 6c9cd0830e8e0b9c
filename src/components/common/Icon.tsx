import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import type { ColorToken } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';
import type { IconName } from '../../types/icon';

const MATERIAL_PREFIX = 'mdi:';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** A `color` here overrides the token. */
  style?: StyleProp<TextStyle>;
}

/** A decorative icon, hidden from screen readers: its control carries the label. */
export function Icon({ name, size = 22, color = 'onSurface', style }: IconProps): ReactElement {
  const { colors } = useTheme();
  const props = { size, style, color: colors[color], 'aria-hidden': true };
  return name.startsWith(MATERIAL_PREFIX) ? (
    <MaterialDesignIcons
      name={name.slice(MATERIAL_PREFIX.length) as MaterialDesignIconsIconName}
      {...props}
    />
  ) : (
    <Ionicons name={name as IoniconsIconName} {...props} />
  );
}
