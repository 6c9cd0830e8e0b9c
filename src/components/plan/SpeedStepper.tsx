import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter, useSettings } from '../../context/SettingsContext';
import { useSaveSettings } from '../../hooks/queries/useSaveSettings';
import type { Pace } from '../../planning/pace';
import { stepFlatSpeed } from '../../planning/stepFlatSpeed';
import { Stepper, type StepDirection } from '../common/Stepper';

const KMH_PER_METRE_PER_SECOND = 3.6;

interface SpeedStepperProps {
  pace: Pace;
}

/** Adjusts the activity's flat-ground speed, which applies to every route. */
export function SpeedStepper({ pace }: SpeedStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, units } = useFormatter();
  const { flatSpeedsKmh } = useSettings();
  const saveSettings = useSaveSettings();
  const getNextSpeedKmh = (direction: StepDirection): number | null =>
    stepFlatSpeed(pace, direction, units.speed.size * KMH_PER_METRE_PER_SECOND);

  function handleStep(direction: StepDirection): void {
    const speedKmh = getNextSpeedKmh(direction) ?? pace.flatSpeedKmh;
    saveSettings({ flatSpeedsKmh: { ...flatSpeedsKmh, [pace.activity]: speedKmh } });
  }

  return (
    <Stepper
      label={t(pace.activity === 'travel' ? 'plan.averageSpeed' : 'plan.flatSpeed')}
      value={formatQuantity(pace.flatSpeedKmh / KMH_PER_METRE_PER_SECOND, units.speed, 1)}
      canDecrease={getNextSpeedKmh(-1) !== null}
      canIncrease={getNextSpeedKmh(1) !== null}
      onStep={handleStep}
    />
  );
}
