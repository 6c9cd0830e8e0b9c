import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTIVITY_ICONS } from '../../constants/activityIcons';
import { useFormatter } from '../../context/SettingsContext';
import type { RoutePlan } from '../../hooks/plan/useRoutePlan';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface PlanLinkProps {
  plan: RoutePlan;
  hasDistance: boolean;
  onPress: () => void;
}

/** The row below the statistics that shows the estimated time and opens the plan. */
export function PlanLink({ plan, hasDistance, onPress }: PlanLinkProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const estimate = plan.timeline
    ? t(`plan.estimates.${plan.pace.activity}`, {
        duration: formatDuration(plan.timeline.durationS),
      })
    : t('plan.estimating');

  return (
    <Touchable
      aria-label={hasDistance ? `${t('plan.open')}: ${estimate}` : t('plan.browseWaypoints')}
      onPress={() => onPress()}
      style={styles.link}
    >
      <Icon
        name={hasDistance ? ACTIVITY_ICONS[plan.pace.activity] : 'list'}
        size={20}
        color="onAccentContainer"
      />
      <Text variant="bodyStrong" style={styles.text}>
        {hasDistance ? estimate : t('plan.browseWaypoints')}
      </Text>
      {hasDistance && (
        <Text variant="bodyStrong" color="onAccentContainer">
          {t('plan.open')}
        </Text>
      )}
      <Icon name="chevron-forward" size={16} color="onAccentContainer" style={styles.chevron} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADII.field,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1 },
  chevron: { marginLeft: -6 },
}));
