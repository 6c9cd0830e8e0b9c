import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/SettingsContext';
import { Card } from '../common/Card';
import { Figure } from '../common/Figure';
import { Text } from '../common/Text';
import { ArrivalWeatherNotice } from './ArrivalWeatherNotice';
import { DaylightNotice } from './DaylightNotice';
import type { PlanProps } from './PlanProps';
import { ScheduleFigures } from './ScheduleFigures';
import { SpeedStepper } from './SpeedStepper';

export function EstimateCard(props: PlanProps): ReactElement {
  const { detail, plan } = props;
  const { schedule, timeline } = plan;
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const estimate = {
    label: t('plan.estimatedTime'),
    value: formatDuration(timeline?.durationS ?? null),
  };

  return (
    <Card>
      {schedule ? (
        <View style={styles.schedule}>
          <ScheduleFigures plan={plan} schedule={schedule} firstFigure={estimate} />
          <DaylightNotice plan={plan} schedule={schedule} />
          <ArrivalWeatherNotice {...props} schedule={schedule} />
        </View>
      ) : (
        <View style={styles.row}>
          <Figure {...estimate} style={styles.figure} />
          <Text variant="footnote" color="onSurfaceVariant" style={styles.prompt}>
            {t('plan.startTime.prompt')}
          </Text>
        </View>
      )}
      <View style={styles.row}>
        <Text variant="footnote" color="onSurfaceVariant" style={styles.note}>
          {t(detail.route.stats.hasElevation ? 'plan.movingTime' : 'plan.movingTimeOnFlat')}
        </Text>
        <View style={styles.stepper}>
          <SpeedStepper pace={plan.pace} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  schedule: { gap: 8, padding: 14 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  figure: { flexGrow: 1, minWidth: 120 },
  prompt: { flexGrow: 1, flexBasis: 168 },
  note: { flexGrow: 1, flexBasis: 120 },
  stepper: { flexGrow: 1, minWidth: 168, maxWidth: '100%' },
});
