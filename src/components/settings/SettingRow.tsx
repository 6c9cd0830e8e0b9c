import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../types/icon';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface SettingRowProps {
  icon: IconName;
  title: string;
  /** The setting's control or current value. */
  children: ReactNode;
}

/** A row of a Card. Unlike ListRow, it moves its value below the title when both do not fit. */
export function SettingRow({ icon, title, children }: SettingRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} color="onAccentContainer" />
      <View style={styles.content}>
        <Text variant="subtitle" style={styles.title}>
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 4,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  // With flexShrink too, Yoga would give the title a zero basis and never wrap the row.
  title: { flexGrow: 1, maxWidth: '100%', paddingVertical: 4 },
});
