import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../common/Skeleton';

/** Stands for the rows of a card while they are computed. */
export function LoadingRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.row}>
      <Skeleton width="55%" height={14} />
      <Skeleton width="35%" height={10} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingHorizontal: 14, paddingVertical: 12 },
});
