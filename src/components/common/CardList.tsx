import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps, type ListRenderItem } from 'react-native';
import { Card } from './Card';

interface CardListProps<Item> extends Pick<
  FlatListProps<Item>,
  'data' | 'keyExtractor' | 'ListHeaderComponent' | 'ListFooterComponent'
> {
  renderItem: ListRenderItem<Item>;
}

/** A virtualized list of cards for a sheet. Unlike FlashList, FlatList can fit its content. */
export function CardList<Item>({ renderItem, ...listProps }: CardListProps<Item>): ReactElement {
  return (
    <FlatList
      {...listProps}
      renderItem={info => <Card>{renderItem(info)}</Card>}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: 16, paddingBottom: 12 },
});
