import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Screen } from '../components/common/Screen';
import { StateMessage } from '../components/common/StateMessage';
import { EmptyLibrary } from '../components/library/EmptyLibrary';
import { LibraryAppBar } from '../components/library/LibraryAppBar';
import { LibrarySkeleton } from '../components/library/LibrarySkeleton';
import { PopulatedLibrary } from '../components/library/PopulatedLibrary';
import { useRoutesQuery } from '../hooks/queries/useRoutesQuery';

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: routes, status, refetch } = useRoutesQuery();

  if (status === 'success' && routes.length > 0) {
    return (
      <Screen>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <PopulatedLibrary routes={routes} />
        </KeyboardAvoidingView>
      </Screen>
    );
  }
  return (
    <Screen>
      <LibraryAppBar />
      {status === 'pending' && <LibrarySkeleton />}
      {status === 'success' && <EmptyLibrary />}
      {status === 'error' && (
        <StateMessage
          icon="mdi:database-alert-outline"
          tone="error"
          title={t('library.loadErrorTitle')}
          message={t('library.loadErrorMessage')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
