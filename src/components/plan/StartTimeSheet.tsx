import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatter } from '../../context/SettingsContext';
import { useGroupPerDayDraft } from '../../hooks/plan/useGroupPerDayDraft';
import { useSchedule } from '../../hooks/plan/useSchedule';
import { useStartTimeDraft } from '../../hooks/plan/useStartTimeDraft';
import type { PlanChanges } from '../../services/saveRoutePlan';
import { ButtonPair } from '../common/ButtonPair';
import { Card } from '../common/Card';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';
import type { PlanProps } from './PlanProps';
import { ScheduleFigures } from './ScheduleFigures';
import { StartTimePicker } from './StartTimePicker';

/** At the default text size. In a shorter window the figures scroll with the picker. */
const MIN_FOOTER_FIGURES_WINDOW_HEIGHT = 500;

interface StartTimeSheetProps extends Omit<PlanProps, 'weather'> {
  onChange: (changes: PlanChanges) => void;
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
  const { timeline, timeZone } = plan;
  const groupPerDay = useGroupPerDayDraft(detail, plan);
  const isOneGroupPerDay = groupPerDay.isOn;
  const schedule = useSchedule(detail, timeline, { startMs, timeZone, isOneGroupPerDay });

  function handleSave(): void {
    onChange({ plannedStartAt: new Date(startMs).toISOString(), isOneGroupPerDay });
  }

  const figures = schedule && (
    <ScheduleFigures
      plan={plan}
      schedule={schedule}
      size="small"
      firstFigure={{ label: t('plan.start'), value: formatTime(startMs, timeZone) }}
    />
  );
  const footer = (
    <View style={styles.footer}>
      {hasFooterFigures && figures}
      <ButtonPair
        label={t('common.save')}
        onPress={handleSave}
        cancelLabel={plan.schedule ? t('plan.startTime.remove') : undefined}
        onCancel={plan.schedule ? () => onChange({ plannedStartAt: null }) : onClose}
      />
    </View>
  );

  return (
    <Sheet title={t('plan.startTime.title')} footer={footer} onClose={onClose}>
      <StartTimePicker draft={draft} timeZone={timeZone} />
      {groupPerDay.isAvailable && (
        <Card>
          <SwitchRow
            icon="bed-outline"
            title={t('plan.startTime.groupPerDay')}
            subtitle={t('plan.startTime.groupPerDayHint')}
            isOn={isOneGroupPerDay}
            onChange={groupPerDay.setIsOn}
          />
        </Card>
      )}
      {!hasFooterFigures && figures}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 12, paddingTop: 4 },
});
