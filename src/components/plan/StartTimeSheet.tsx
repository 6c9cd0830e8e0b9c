import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatter } from '../../context/SettingsContext';
import { useStartTimeDraft } from '../../hooks/plan/useStartTimeDraft';
import { ButtonPair } from '../common/ButtonPair';
import { Sheet } from '../common/Sheet';
import type { PlanProps } from './PlanProps';
import { ScheduleFigures } from './ScheduleFigures';
import { StartTimePicker } from './StartTimePicker';

/** At the default text size. In a shorter window the figures scroll with the picker. */
const MIN_FOOTER_FIGURES_WINDOW_HEIGHT = 500;

interface StartTimeSheetProps extends Omit<PlanProps, 'weather'> {
  /** Receives null to remove the start time. */
  onChange: (startMs: number | null) => void;
  onClose: () => void;
}

export function StartTimeSheet({
  detail,
  plan,
  onChange,
  onClose,
}: StartTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { height, fontScale } = useWindowDimensions();
  const hasFooterFigures = height >= MIN_FOOTER_FIGURES_WINDOW_HEIGHT * fontScale;
  const draft = useStartTimeDraft(plan);
  const { startMs } = draft;

  const figures = plan.timeline && (
    <ScheduleFigures
      path={detail.path}
      plan={plan}
      schedule={{ startMs, timeline: plan.timeline }}
      size="small"
      firstFigure={{ label: t('plan.start'), value: formatTime(startMs, plan.timeZone) }}
    />
  );
  const footer = (
    <View style={styles.footer}>
      {hasFooterFigures && figures}
      <ButtonPair
        label={t('common.save')}
        onPress={() => onChange(startMs)}
        cancelLabel={plan.schedule ? t('plan.startTime.remove') : undefined}
        onCancel={plan.schedule ? () => onChange(null) : onClose}
      />
    </View>
  );

  return (
    <Sheet title={t('plan.startTime.title')} footer={footer} onClose={onClose}>
      <StartTimePicker draft={draft} timeZone={plan.timeZone} />
      {!hasFooterFigures && figures}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 12, paddingTop: 4 },
});
