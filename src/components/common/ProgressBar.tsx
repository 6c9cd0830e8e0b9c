import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII } from '../../theme/metrics';
import { Text } from './Text';

interface ProgressBarProps {
  /** What is in progress. Screen readers announce it when it changes. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  useAnnouncement(label);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <View style={styles.captions}>
        <Text variant="footnote" color="onSurfaceVariant" style={styles.label}>
          {label}
        </Text>
        <Text variant="footnoteStrong" isTabular>
          {percent}%
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: 8 },
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentContainer,
  },
  fill: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.accentLine },
  captions: { flexDirection: 'row', gap: 8 },
  label: { flex: 1 },
}));
