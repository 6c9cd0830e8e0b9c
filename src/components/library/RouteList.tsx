import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumnCount } from '../../hooks/library/useColumnCount';
import type { RouteFilter } from '../../hooks/library/useRouteFilter';
import type { Route } from '../../types/route';
import { RouteRow, type RouteRowHandlers } from './RouteRow';

const LIST_PADDING = 8;
// By default FlashList follows the first visible row, which would hide a route added above it.
const SCROLL_ANCHORING = { disabled: true };

interface RouteListProps extends RouteRowHandlers {
  filter: RouteFilter;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** The height of the controls that cover the bottom of the list. */
  bottomInset: number;
}

export function RouteList({
  filter: { visibleRoutes, query, order },
  selectedIds,
  bottomInset,
  ...handlers
}: RouteListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const columnCount = useColumnCount();
  const listRef = useRef<FlashListRef<Route>>(null);
  const [swipedRouteId, setSwipedRouteId] = useState<string | null>(null);
  const isSelecting = selectedIds !== null;

  useEffect(() => {
    setSwipedRouteId(null);
    listRef.current?.scrollToTop({ animated: false });
  }, [query, order]);

  const handleSwipedChange = useCallback((routeId: string, isSwiped: boolean) => {
    if (isSwiped) {
      setSwipedRouteId(routeId);
    } else {
      setSwipedRouteId(currentId => (currentId === routeId ? null : currentId));
    }
  }, []);

  return (
    <FlashList
      ref={listRef}
      data={visibleRoutes}
      numColumns={columnCount}
      keyExtractor={route => route.id}
      renderItem={({ item: route }) => (
        <RouteRow
          route={route}
          isSelecting={isSelecting}
          isSelected={isSelecting && selectedIds.has(route.id)}
          isSwiped={!isSelecting && route.id === swipedRouteId}
          onSwipedChange={handleSwipedChange}
          {...handlers}
        />
      )}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => setSwipedRouteId(null)}
      contentContainerStyle={{
        paddingTop: LIST_PADDING,
        paddingLeft: LIST_PADDING + insets.left,
        paddingRight: LIST_PADDING + insets.right,
        paddingBottom: LIST_PADDING + bottomInset,
      }}
    />
  );
}
