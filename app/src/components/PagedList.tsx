import type { Page } from '@jiu-jitsu/domain/schemas/common';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { ErrorState, LoadingRows } from './States';

export interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(): unknown;
}

/** The items of all the pages loaded so far. */
export function useItems<Item>({ currentData }: Pick<PagedQuery<Item>, 'currentData'>): Item[] {
  return useMemo(() => currentData?.pages.flatMap((page) => page.items) ?? [], [currentData]);
}

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  query: PagedQuery<unknown>;
  items: Item[];
  renderRow(item: Item, index: number): ReactElement;
  header?: ReactElement;
  empty: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

const Gap = () => <View style={styles.gap} />;

const AHEAD_AFTER_MS = 3000;
const DRAW_DISTANCE = 500;

/** A new list draws only the rows in view. Those beyond follow when it is scrolled, or after a moment. */
function useFirstScreenful(
  onScroll: FlashListProps<unknown>['onScroll'],
): Pick<FlashListProps<unknown>, 'drawDistance' | 'onScroll'> {
  const [isFirst, setIsFirst] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsFirst(false), AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return {
    drawDistance: isFirst ? 0 : DRAW_DISTANCE,
    onScroll(event) {
      setIsFirst(false);
      onScroll?.(event);
    },
  };
}

/** A list that loads more on scroll, with its loading, empty, error and offline states. Use it in `<Screen isFixed>`. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderRow,
  header,
  empty,
  ...listProps
}: PagedListProps<Item>) {
  const firstScreenful = useFirstScreenful(listProps.onScroll);
  const canLoadMore = query.hasNextPage && !query.isFetching && !query.error;
  function footer() {
    if (query.error && !query.isFetching) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (query.hasNextPage) return <LoadingRows count={1} />;
    if (items.length > 0) return null;
    return query.currentData ? empty : <LoadingRows />;
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderRow(item, index)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={header && styles.header}
      ListFooterComponent={footer()}
      // The list reports its end only once, so it gets no handler while that report would be ignored.
      onEndReached={canLoadMore ? () => query.fetchNextPage() : undefined}
      onEndReachedThreshold={1}
      // It would keep a new first row out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
      {...firstScreenful}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: space.xs },
  header: { paddingBottom: space.md },
  content: { paddingBottom: space.lg },
});
