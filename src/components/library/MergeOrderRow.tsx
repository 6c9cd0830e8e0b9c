import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRouteLabels } from '../../hooks/library/useRouteLabels';
import type { Route } from '../../types/route';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { RouteThumbnailView } from './RouteThumbnailView';

interface MergeOrderRowProps {
  route: Route;
  index: number;
  routeCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export function MergeOrderRow({
  route,
  index,
  routeCount,
  onMove,
}: MergeOrderRowProps): ReactElement {
  const { t } = useTranslation();
  const { extent } = useRouteLabels(route);
  return (
    <View style={styles.row}>
      <Text variant="bodyStrong" color="onSurfaceVariant" isTabular style={styles.position}>
        {index + 1}
      </Text>
      <RouteThumbnailView thumbnail={route.thumbnail} size={44} />
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {route.name}
        </Text>
        <Text variant="footnote" color="onSurfaceVariant">
          {extent}
        </Text>
      </View>
      <IconButton
        icon="arrow-up"
        variant="round"
        label={t('library.merge.moveUp', { name: route.name })}
        isDisabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        variant="round"
        label={t('library.merge.moveDown', { name: route.name })}
        isDisabled={index === routeCount - 1}
        onPress={() => onMove(index, index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 8, paddingRight: 4 },
  position: { paddingHorizontal: 10 },
  text: { flex: 1, paddingLeft: 10 },
});
