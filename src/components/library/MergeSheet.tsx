import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_ROUTE_NAME_LENGTH } from '../../constants/limits';
import { useFormatter } from '../../context/SettingsContext';
import { useMergeForm } from '../../hooks/library/useMergeForm';
import type { Route } from '../../types/route';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';
import { MergeOrderRow } from './MergeOrderRow';

interface MergeSheetProps {
  /** In their initial order. */
  routes: Route[];
  onClose: () => void;
  onMerged: (route: Route) => void;
}

export function MergeSheet({ routes, onClose, onMerged }: MergeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const form = useMergeForm(routes, onMerged);
  const distanceM = routes.reduce((sum, route) => sum + route.stats.distanceM, 0);

  return (
    <Sheet
      title={t('library.merge.title', { count: routes.length })}
      onClose={onClose}
      footer={
        <Button
          label={t('library.actions.merge')}
          icon="mdi:call-merge"
          onPress={form.submitMerge}
        />
      }
      hasPendingWork={form.hasTypedName}
      hasVirtualizedList
    >
      <CardList
        data={form.orderedRoutes}
        keyExtractor={route => route.id}
        ListHeaderComponent={
          <View style={styles.header}>
            <TextField
              key={form.suggestedName}
              label={t('library.merge.nameLabel')}
              defaultValue={form.suggestedName}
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
