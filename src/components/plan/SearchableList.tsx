import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../common/SearchField';
import { StateMessage } from '../common/StateMessage';
import { SheetList } from './SheetList';

interface SearchableListProps<Item> extends FlashListProps<Item> {
  searchLabel: string;
  query: string;
  onQueryChange: (query: string) => void;
  autoFocus?: boolean;
  noMatchTitle: string;
  noMatchMessage: string;
}

/** A search field above a SheetList. `data` holds the matches of `query`. */
export function SearchableList<Item>({
  searchLabel,
  query,
  onQueryChange,
  autoFocus,
  noMatchTitle,
  noMatchMessage,
  ...listProps
}: SearchableListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);

  function handleChangeText(text: string): void {
    listRef.current?.scrollToTop();
    onQueryChange(text);
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={searchLabel}
          value={query}
          onChangeText={handleChangeText}
          autoFocus={autoFocus}
        />
      </View>
      <SheetList
        {...listProps}
        ref={listRef}
        ListEmptyComponent={
          <StateMessage icon="search" title={noMatchTitle} message={noMatchMessage} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 14, paddingBottom: 8 },
});
