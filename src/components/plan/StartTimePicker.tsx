import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import { useFormatter } from '../../context/SettingsContext';
import type { StartTimeDraft } from '../../hooks/plan/useStartTimeDraft';
import { START_DAY_COUNT, START_MINUTE_STEP } from '../../planning/startTime';
import { MAX_CONTENT_WIDTH } from '../../theme/metrics';
import { Text } from '../common/Text';
import { OptionGrid, type GridOption } from './OptionGrid';

/** A narrower window has no room for a week of 44-point chips in one row. */
const MIN_WEEK_ROW_WINDOW_WIDTH = 344;

const HOUR_COLUMN_COUNTS = {
  narrow: { hour12: 4, hour24: 6 },
  regular: { hour12: 6, hour24: 6 },
  wide: { hour12: 8, hour24: 12 },
};

interface StartTimePickerProps {
  draft: StartTimeDraft;
  timeZone: string;
}

/** The chips for the day, the hour and the minutes. */
export function StartTimePicker({ draft, timeZone }: StartTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const widthClass = classifyWidth(useWindowDimensions().width);
  const { localTime, epochDays, minHour, minMinute, changeTime } = draft;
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

  return (
    <>
      <OptionGrid
        label={t('plan.startTime.day')}
        options={dayOptions}
        columnCount={widthClass === 'narrow' ? 4 : START_DAY_COUNT}
        selectedValue={localTime.epochDay}
        onSelect={epochDay => changeTime({ epochDay })}
      />
      <View style={styles.hours}>
        <Text variant="footnote" color="onSurfaceVariant">
          {t('plan.startTime.timeZone', { timeZone: timeZone.replaceAll('_', ' ') })}
        </Text>
        <OptionGrid
          label={t('plan.startTime.hour')}
          options={hourOptions}
          columnCount={HOUR_COLUMN_COUNTS[widthClass][hasDayPeriods ? 'hour12' : 'hour24']}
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
    </>
  );
}

function classifyWidth(windowWidth: number): keyof typeof HOUR_COLUMN_COUNTS {
  if (windowWidth < MIN_WEEK_ROW_WINDOW_WIDTH) {
    return 'narrow';
  }
  return windowWidth < MAX_CONTENT_WIDTH ? 'regular' : 'wide';
}

const styles = StyleSheet.create({
  hours: { gap: 8 },
});
