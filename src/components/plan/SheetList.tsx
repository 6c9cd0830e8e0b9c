import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, RefAttributes } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';

type SheetListProps<Item> = FlashListProps<Item> & RefAttributes<FlashListRef<Item>>;

/** A virtualized list that takes all the height that its Sheet can have. */
export function SheetList<Item>(props: SheetListProps<Item>): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.list, { height }]}>
      <FlashList
        ItemSeparatorComponent={Separator}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
      />
    </View>
  );
}

function Separator(): ReactElement {
  return <View style={useStyles().separator} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flexShrink: 1 },
  separator: { height: 1, marginLeft: 14, backgroundColor: colors.outline },
}));
