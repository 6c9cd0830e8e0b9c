import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MISSING_VALUE, UNIT_SEPARATOR } from '../../i18n/createFormatter';
import { Text } from './Text';

/** Captures each unit, so that splitting "8 h 12 min" puts the units at the odd indexes. */
const UNIT_PATTERN = new RegExp(`(${UNIT_SEPARATOR}[a-z/]+)`);

interface FigureProps {
  label: string;
  /** Text from the Formatter. */
  value: string;
  size?: 'large' | 'small';
  style?: StyleProp<ViewStyle>;
}

/** A labelled bold number with a smaller, muted unit. */
export function Figure({ label, value, size = 'large', style }: FigureProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={style}>
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <Text
        variant={size === 'large' ? 'figure' : 'headline'}
        color={value === MISSING_VALUE ? 'onSurfaceVariant' : 'onSurface'}
        isTabular
      >
        {value.split(UNIT_PATTERN).map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Text key={index} variant="footnote" color="onSurfaceVariant" style={styles.unit}>
              {part}
            </Text>
          ),
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // On Android a nested lineHeight applies to the whole line and would clip the digits.
  unit: { lineHeight: undefined, letterSpacing: 0 },
});
