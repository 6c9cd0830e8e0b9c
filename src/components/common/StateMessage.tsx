import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADII } from '../../theme/metrics';
import { TONES, type Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import type { IconName } from '../../types/icon';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface StateMessageProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown in place of an icon. */
  illustration?: ReactNode;
  action?: ButtonProps;
}

/** An empty or error state that fills its parent and says what to do next. */
export function StateMessage({
  title,
  message,
  icon,
  tone = 'accent',
  illustration,
  action,
}: StateMessageProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <ScrollView contentContainerStyle={styles.scrollContent} keyboardShouldPersistTaps="handled">
      <View style={styles.column}>
        {icon ? (
          <View style={[styles.disc, { backgroundColor: colors[TONES[tone].background] }]}>
            <Icon name={icon} size={34} color={TONES[tone].foreground} />
          </View>
        ) : (
          illustration
        )}
        <Text role="heading" variant="display" style={styles.title}>
          {title}
        </Text>
        <Text color="onSurfaceVariant" style={styles.message}>
          {message}
        </Text>
        {action && <Button {...action} style={styles.action} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  column: { width: '100%', maxWidth: 320, alignItems: 'center' },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  title: { marginTop: 24, textAlign: 'center' },
  message: { marginTop: 8, textAlign: 'center' },
  action: { alignSelf: 'stretch', marginTop: 24 },
});
