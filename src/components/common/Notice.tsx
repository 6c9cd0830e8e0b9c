import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { TONES, type Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A tinted line of information. Screen readers announce a warning or an error. */
export function Notice({
  text,
  tone = 'neutral',
  icon = 'information-circle-outline',
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  useAnnouncement(tone === 'error' || tone === 'warning' ? text : null);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={foreground} />
      <Text variant="footnote" color={foreground} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="footnoteStrong" color="onAccentContainer">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: RADII.field,
  },
  text: { flex: 1, paddingVertical: 8 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '40%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
