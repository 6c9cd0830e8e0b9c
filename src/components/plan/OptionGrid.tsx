import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const CELL_PADDING = 2;

export interface GridOption {
  value: number;
  label: string;
  /** A smaller line above the label. */
  caption?: string;
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

interface OptionGridProps {
  /** The accessibility label of the group. */
  label: string;
  options: GridOption[];
  /** At the default text size. Larger text gets fewer columns. */
  columnCount: number;
  selectedValue: number;
  onSelect: (value: number) => void;
}

/** One choice among chips of equal width. */
export function OptionGrid({
  label,
  options,
  columnCount,
  selectedValue,
  onSelect,
}: OptionGridProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // Rounded down, so that rounding to pixels cannot push the last column into the next row.
  const widthPercent = Math.floor(1000 / Math.ceil(columnCount / Math.max(fontScale, 1))) / 10;

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel}
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => onSelect(option.value)}
            style={[styles.cell, { width: `${widthPercent}%` }]}
          >
            <View style={[styles.chip, isSelected && styles.selected]}>
              {option.caption && (
                <Text variant="caption" color={isSelected ? 'onAccent' : 'onSurfaceVariant'}>
                  {option.caption}
                </Text>
              )}
              <Text
                variant={option.caption ? 'headline' : 'footnoteStrong'}
                color={isSelected ? 'onAccent' : 'onSurface'}
                isTabular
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, padding: CELL_PADDING },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 8,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.accent },
}));
