import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_ROUTE_NAME_LENGTH } from '../../constants/limits';
import { useFormatter } from '../../context/SettingsContext';
import { useMergeForm } from '../../hooks/library/useMergeForm';
import type { Route } from '../../types/route';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';
import { CardList } from './CardList';
import { MergeOrderRow } from './MergeOrderRow';

interface MergeSheetProps {
  /** In their initial order. */
  routes: Route[];
  onClose: () => void;
  onMerged: (route: Route) => void;
}

export function MergeSheet({ routes, onClose, onMerged }: MergeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatNumber } = useFormatter();
  const form = useMergeForm(routes, onMerged);
  const distanceM = routes.reduce((sum, route) => sum + route.stats.distanceM, 0);

  return (
    <Sheet
      title={t('library.merge.title', { number: formatNumber(routes.length) })}
      onClose={onClose}
      footer={
        <Button
          label={t('library.actions.merge')}
          icon="mdi:call-merge"
          onPress={form.submitMerge}
        />
      }
      hasVirtualizedList
    >
      <CardList
        data={form.orderedRoutes}
        keyExtractor={route => route.id}
        ListHeaderComponent={
          <View style={styles.header}>
            <TextField
              label={t('library.merge.nameLabel')}
              defaultValue={form.initialName}
              error={form.nameError}
              maxLength={MAX_ROUTE_NAME_LENGTH}
              selectTextOnFocus
              enterKeyHint="done"
              onChangeText={form.setName}
            />
            <Text role="heading" variant="bodyStrong" color="onSurfaceVariant">
              {t('library.merge.order')}
            </Text>
          </View>
        }
        renderItem={({ item, index }) => (
          <MergeOrderRow
            route={item}
            index={index}
            routeCount={routes.length}
            onMove={form.moveRoute}
          />
        )}
        ListFooterComponent={
          <Text variant="footnote" color="onSurfaceVariant">
            {t('library.merge.summary', { distance: formatDistance(distanceM) })}
          </Text>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: 16 },
});
