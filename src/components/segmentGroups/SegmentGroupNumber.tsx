import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SegmentGroup } from '../../geometry/segmentGroupSummaries';
import { RADII } from '../../theme/metrics';
import { TONES, type ColorPair } from '../../theme/tones';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../common/Text';

const EXCLUDED_COLORS: ColorPair = { background: 'surfaceVariant', foreground: 'onSurfaceVariant' };

interface SegmentGroupNumberProps {
  group: SegmentGroup;
}

/** A numbered disc: grey outside the totals, and dashed for a planned route, as on the map. */
export function SegmentGroupNumber({ group }: SegmentGroupNumberProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = group.isIncludedInStats ? TONES.accent : EXCLUDED_COLORS;
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        group.kind === 'route' && styles.dashed,
        { backgroundColor: colors[background], borderColor: colors[foreground] },
      ]}
    >
      <Text
        variant="footnoteStrong"
        color={foreground}
        isTabular
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {group.number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.pill,
  },
  dashed: { borderWidth: 1.5, borderStyle: 'dashed' },
});
