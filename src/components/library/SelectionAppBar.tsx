import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RouteSelection } from '../../hooks/library/useRouteSelection';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import type { Route } from '../../types/route';
import { AppBar } from '../common/AppBar';
import { AppBarText } from '../common/AppBarText';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

interface SelectionAppBarProps {
  selection: RouteSelection;
  /** The routes that "Select all" adds: those that match the search. */
  visibleRoutes: Route[];
}

export function SelectionAppBar({ selection, visibleRoutes }: SelectionAppBarProps): ReactElement {
  const { t } = useTranslation();
  const count = selection.selectedRoutes.length;
  const title = t('library.selectedCount', { count });
  const isAllSelected =
    count > 0 && visibleRoutes.every(({ id }) => selection.selectedIds?.has(id));
  useAnnouncement(title);

  return (
    <AppBar
      title={
        <View style={styles.title}>
          <IconButton
            icon="close"
            color="onAppBar"
            label={t('library.endSelection')}
            onPress={selection.endSelection}
          />
          <AppBarText role="heading" style={styles.count}>
            {title}
          </AppBarText>
        </View>
      }
      actions={
        <Touchable
          onPress={() =>
            isAllSelected ? selection.startEmptySelection() : selection.selectRoutes(visibleRoutes)
          }
          style={styles.action}
        >
          <AppBarText variant="bodyStrong">
            {t(isAllSelected ? 'library.deselectAll' : 'library.selectAll')}
          </AppBarText>
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 8 },
});
