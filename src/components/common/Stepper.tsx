import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII } from '../../theme/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

export type StepDirection = -1 | 1;

interface StepperProps {
  label: string;
  value: string;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (direction: StepDirection) => void;
  style?: StyleProp<ViewStyle>;
}

/** A labelled value between a minus and a plus button. */
export function Stepper({
  label,
  value,
  canDecrease,
  canIncrease,
  onStep,
  style,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const [hasStepped, setHasStepped] = useState(false);
  useAnnouncement(hasStepped ? value : null);

  function handleStep(direction: StepDirection): void {
    haptics.playEffect('selection');
    setHasStepped(true);
    onStep(direction);
  }

  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon="remove-outline"
        label={t('common.decrease', { label })}
        isDisabled={!canDecrease}
        onPress={() => handleStep(-1)}
      />
      <View accessible aria-label={`${label}: ${value}`} style={styles.readout}>
        <Text variant="caption" color="onSurfaceVariant" style={styles.text}>
          {label}
        </Text>
        <Text variant="bodyStrong" isTabular style={styles.text}>
          {value}
        </Text>
      </View>
      <IconButton
        icon="add-outline"
        label={t('common.increase', { label })}
        isDisabled={!canIncrease}
        onPress={() => handleStep(1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.canvas,
  },
  // The text may use the empty margin of the two 44-point buttons.
  readout: {
    flexGrow: 1,
    flexShrink: 1,
    marginHorizontal: -12,
    paddingVertical: 4,
    pointerEvents: 'none',
  },
  text: { textAlign: 'center' },
}));
