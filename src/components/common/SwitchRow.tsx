import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is one switch: a press anywhere on it toggles. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            thumbColor={colors.onAccent}
            trackColor={{ false: colors.outlineStrong, true: colors.accent }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
