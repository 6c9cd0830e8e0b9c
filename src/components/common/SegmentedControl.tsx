import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The touch targets extend this far above and below the visible track. */
const TRACK_INSET = 4;
const THUMB_INSET = 2;

interface SegmentedControlProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  options: { value: Value; label: string; accessibilityLabel?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** One choice among a few short options, side by side. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={styles.target}
          >
            <View style={[styles.option, isSelected && styles.thumb]}>
              <Text
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                variant="footnoteStrong"
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: { flexShrink: 1, flexDirection: 'row', paddingHorizontal: THUMB_INSET },
  track: {
    position: 'absolute',
    inset: 0,
    marginVertical: TRACK_INSET,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  target: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: TRACK_INSET + THUMB_INSET,
  },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADII.field - THUMB_INSET,
  },
  thumb: { backgroundColor: colors.surfaceRaised, boxShadow: `0 0 0 1px ${colors.outline}` },
}));
