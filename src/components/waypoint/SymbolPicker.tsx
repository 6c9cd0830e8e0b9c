import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { getWaypointSymbol, WAYPOINT_SYMBOLS } from '../../constants/waypointSymbols';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** This many options fit the narrowest phone without scrolling. */
const VISIBLE_OPTION_COUNT = 5;

interface SymbolPickerProps {
  symbol: string | null;
  onChange: (symbol: string | null) => void;
}

export function SymbolPicker({ symbol, onChange }: SymbolPickerProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const selectedOption = getWaypointSymbol(symbol);
  // Several symbols share an option, so choosing the initial option restores initialSymbol.
  const [initialSymbol] = useState(symbol);
  const initialOption = getWaypointSymbol(initialSymbol);
  // An initial option that would be out of view comes first.
  const options =
    WAYPOINT_SYMBOLS.indexOf(initialOption) < VISIBLE_OPTION_COUNT
      ? WAYPOINT_SYMBOLS
      : [...new Set([initialOption, ...WAYPOINT_SYMBOLS])];

  return (
    <View role="radiogroup" aria-label={t('waypoint.symbol')} style={styles.field}>
      <Text variant="bodyStrong" color="onSurfaceVariant">
        {t('waypoint.symbol')} · {t(selectedOption.labelKey)}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.options}
      >
        {options.map(option => (
          <Touchable
            key={option.labelKey}
            role="radio"
            aria-label={t(option.labelKey)}
            aria-checked={option === selectedOption}
            onPress={() => onChange(option === initialOption ? initialSymbol : option.symbol)}
            style={[styles.option, option === selectedOption && styles.selected]}
          >
            <Icon name={option.icon} color={option === selectedOption ? 'onAccent' : 'onSurface'} />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 4 },
  scroller: { marginHorizontal: -16 },
  options: { gap: 8, paddingHorizontal: 16 },
  option: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.accent },
}));
