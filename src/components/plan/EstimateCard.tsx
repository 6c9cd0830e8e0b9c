import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/SettingsContext';
import { Card } from '../common/Card';
import { Figure } from '../common/Figure';
import { Notice } from '../common/Notice';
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
      <View style={styles.summary}>
        <View style={styles.estimate}>
          {schedule ? (
            <ScheduleFigures plan={plan} schedule={schedule} firstFigure={estimate} />
          ) : (
            <Figure {...estimate} />
          )}
          <Text variant="footnote" color="onSurfaceVariant">
            {t(detail.route.stats.hasElevation ? 'plan.movingTime' : 'plan.movingTimeOnFlat')}
          </Text>
        </View>
        {schedule ? (
          <>
            <DaylightNotice plan={plan} schedule={schedule} />
            <ArrivalWeatherNotice {...props} schedule={schedule} />
          </>
        ) : (
          <Notice icon="time-outline" text={t('plan.startTime.prompt')} />
        )}
      </View>
      <View style={styles.speed}>
        <SpeedStepper pace={plan.pace} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8, padding: 14 },
  estimate: { gap: 2 },
  speed: { paddingHorizontal: 14, paddingVertical: 8 },
});
