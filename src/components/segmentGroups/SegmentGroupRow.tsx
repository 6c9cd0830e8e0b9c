import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SegmentGroup } from '../../geometry/segmentGroupSummaries';
import type { MapTarget } from '../../hooks/route/useMapSelection';
import { useSegmentGroupFigures } from '../../hooks/segmentGroups/useSegmentGroupFigures';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { TEXT_VARIANTS } from '../../theme/typography';
import type { RouteDetail } from '../../types/route';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Skeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { formatGroupName } from './formatGroupName';
import { SegmentGroupNumber } from './SegmentGroupNumber';

interface SegmentGroupRowProps {
  detail: RouteDetail;
  group: SegmentGroup;
  onSelectTarget: (target: MapTarget) => void;
  onMenuPress: () => void;
}

export function SegmentGroupRow({
  detail,
  group,
  onSelectTarget,
  onMenuPress,
}: SegmentGroupRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const figures = useSegmentGroupFigures(detail, group);
  const name = formatGroupName(group, t);
  const badgeLabels = [
    ...(group.kind === 'route' ? [t('stages.plannedRoute')] : []),
    ...(group.isIncludedInStats ? [] : [t('stages.notInTotals')]),
  ];
  const accessibilityLabel = [
    t('stages.numberedName', { number: group.number }),
    ...(group.name ? [group.name] : []),
    ...(figures ?? []).map(({ label, value }) => `${label}: ${value}`),
    ...badgeLabels,
  ].join(', ');

  function handlePress(): void {
    onSelectTarget({
      title: name,
      subtitle: (figures ?? []).map(({ value }) => value).join(' · '),
      lines: group.segments.map(segment => segment.points),
      range: group.range,
    });
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={accessibilityLabel}
        accessibilityHint={t('stages.selectHint')}
        onPress={handlePress}
        style={isLargeText ? styles.stackedSummary : styles.summary}
      >
        <SegmentGroupNumber group={group} />
        <View style={isLargeText ? styles.stackedText : styles.text}>
          <Text
            variant="subtitle"
            color={group.isIncludedInStats ? 'onSurface' : 'onSurfaceVariant'}
            numberOfLines={3}
          >
            {name}
          </Text>
          {figures ? (
            <View style={styles.figures}>
              {figures.map(({ label, value, icon }) => (
                <View key={label} style={styles.figure}>
                  {icon && <Icon name={icon} size={14} color="onSurfaceVariant" />}
                  <Text variant="footnote" color="onSurfaceVariant">
                    {value}
                  </Text>
                </View>
              ))}
            </View>
          ) : (
            <Skeleton width="75%" height={TEXT_VARIANTS.footnote.lineHeight} />
          )}
          {badgeLabels.length > 0 && (
            <View style={styles.badges}>
              {badgeLabels.map(label => (
                <Badge key={label} label={label} />
              ))}
            </View>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        color="onSurfaceVariant"
        label={t('stages.menu', { name })}
        onPress={onMenuPress}
        style={isLargeText && styles.stackedMenuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 14,
    paddingVertical: 8,
  },
  // The name has the whole width below the number and the menu, so that long words fit.
  stackedSummary: {
    flex: 1,
    alignItems: 'flex-start',
    gap: 4,
    paddingLeft: 14,
    paddingVertical: 12,
  },
  stackedText: { alignSelf: 'stretch' },
  stackedMenuButton: { position: 'absolute', top: 6, right: 4 },
  text: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, paddingVertical: 4 },
});
