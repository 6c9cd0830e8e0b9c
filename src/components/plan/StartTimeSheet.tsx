import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import { useFormatter } from '../../context/SettingsContext';
import { useStartTimeDraft } from '../../hooks/plan/useStartTimeDraft';
import { START_DAY_COUNT, START_MINUTE_STEP } from '../../planning/startTime';
import { ButtonPair } from '../common/ButtonPair';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { OptionGrid, type GridOption } from './OptionGrid';
import type { PlanProps } from './PlanProps';
import { ScheduleFigures } from './ScheduleFigures';

/** A narrower window has no room for a week of 44-point chips in one row. */
const MIN_WEEK_ROW_WINDOW_WIDTH = 344;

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
  const { formatDate, formatTime } = useFormatter();
  const isNarrow = useWindowDimensions().width < MIN_WEEK_ROW_WINDOW_WIDTH;
  const { startMs, localTime, epochDays, minHour, minMinute, changeTime } = useStartTimeDraft(plan);
  const formatClock = (hour: number, minute: number): string =>
    formatTime(hour * HOUR_MS + minute * MINUTE_MS, 'UTC');

  const dayOptions = epochDays.map((epochDay): GridOption => {
    const formatDay = (fields: Intl.DateTimeFormatOptions): string =>
      formatDate(epochDay * DAY_MS, { ...fields, timeZone: 'UTC' });
    return {
      value: epochDay,
      caption: formatDay({ weekday: 'short' }),
      label: formatDay({ day: 'numeric' }),
      accessibilityLabel: formatDay({ weekday: 'long', day: 'numeric', month: 'long' }),
    };
  });
  const hourOptions = range(24).map((hour): GridOption => {
    const label = formatClock(hour, 0).replace(/[:.]00/, '');
    const accessibilityLabel = `${t('plan.startTime.hour')} ${label}`;
    return { value: hour, label, accessibilityLabel, isDisabled: hour < minHour };
  });
  const hasDayPeriods = /\D/.test(hourOptions[0].label);
  const minuteOptions = range(0, 60, START_MINUTE_STEP).map(minute => ({
    value: minute,
    label: formatClock(localTime.hour, minute),
    isDisabled: minute < minMinute,
  }));

  const footer = (
    <View style={styles.footer}>
      {plan.timeline && (
        <ScheduleFigures
          path={detail.path}
          plan={plan}
          schedule={{ startMs, timeline: plan.timeline }}
          size="small"
          firstFigure={{ label: t('plan.start'), value: formatTime(startMs, plan.timeZone) }}
        />
      )}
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
      <OptionGrid
        label={t('plan.startTime.day')}
        options={dayOptions}
        columnCount={isNarrow ? 4 : START_DAY_COUNT}
        selectedValue={localTime.epochDay}
        onSelect={epochDay => changeTime({ epochDay })}
      />
      <View style={styles.hours}>
        <Text variant="footnote" color="onSurfaceVariant">
          {t('plan.startTime.timeZone', { timeZone: plan.timeZone.replaceAll('_', ' ') })}
        </Text>
        <OptionGrid
          label={t('plan.startTime.hour')}
          options={hourOptions}
          columnCount={isNarrow && hasDayPeriods ? 4 : 6}
          selectedValue={localTime.hour}
          onSelect={hour => changeTime({ hour })}
        />
      </View>
      <OptionGrid
        label={t('plan.startTime.minute')}
        options={minuteOptions}
        columnCount={minuteOptions.length}
        selectedValue={localTime.minute}
        onSelect={minute => changeTime({ minute })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hours: { gap: 8 },
  footer: { gap: 12, paddingTop: 4 },
});
