import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme/metrics';
import { TONES, type Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import type { IconName } from '../../types/icon';
import { Icon } from '../common/Icon';

export const STATUS_ICON_SIZE = 40;

const APPEARANCES = {
  running: { icon: 'document-text-outline', tone: 'accent' },
  saved: { icon: 'mdi:check-bold', tone: 'success' },
  duplicate: { icon: 'copy-outline', tone: 'warning' },
  failed: { icon: 'mdi:file-alert-outline', tone: 'error' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

export type FileStatus = keyof typeof APPEARANCES;

interface StatusIconProps {
  status: FileStatus;
}

export function StatusIcon({ status }: StatusIconProps): ReactElement {
  const { colors } = useTheme();
  const { icon, tone } = APPEARANCES[status];
  return (
    <View style={[styles.tile, { backgroundColor: colors[TONES[tone].background] }]}>
      <Icon name={icon} color={TONES[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: STATUS_ICON_SIZE,
    height: STATUS_ICON_SIZE,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 4,
    borderRadius: RADII.field,
  },
});
