import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../hooks/usePagedQuery';
import { spacing } from '../theme';
import { ErrorState, LoadingState } from './States';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  emptyState: ReactElement;
}

export function PagedList<Item>({
  query,
  emptyState,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  function renderEmptyList(): ReactElement {
    if (query.isLoading) return <LoadingState />;
    return query.error ? <ErrorState error={query.error} onRetry={query.refresh} /> : emptyState;
  }

  return (
    <FlashList
      data={query.items}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      refreshing={query.isRefreshing}
      onRefresh={query.refresh}
      keyboardShouldPersistTaps="handled"
      // Otherwise a row that is added at the top stays scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={ItemSeparator}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={query.isLoadingMore ? <LoadingState /> : null}
      {...listProps}
    />
  );
}

function ItemSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  separator: { height: spacing.md },
});
