import type {Page} from '@tailspan/core/api/paging';
import {type ReactElement, type ReactNode, useMemo} from 'react';
import {useIntl} from 'react-intl';
import {FlatList, type FlatListProps, StyleSheet} from 'react-native';
import {useAsyncAction} from '../helpers/useAsyncAction';
import {useBottomPadding} from '../helpers/useBottomPadding';
import type {ErrorMessages} from '../helpers/useErrorFormat';
import {useRefreshControl} from '../helpers/useRefreshControl';
import {commonMessages} from '../i18n/commonMessages';
import {Banner} from './Banner';
import {Button} from './Button';
import {messages} from './messages';
import {UnloadedState} from './states/UnloadedState';

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});

/** The part of an RTK infinite query's result that the list uses. */
interface PagedQuery<Item> {
  data?: {pages: Page<Item>[]};
  error?: unknown;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => Promise<unknown>;
}

interface PagedListProps<Item> extends Pick<
  FlatListProps<Item>,
  'viewabilityConfig' | 'onViewableItemsChanged'
> {
  query: PagedQuery<Item>;
  /** Must be stable. */
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** How many items fill a screen. */
  initialItemCount: number;
  emptyState: ReactElement;
  errorMessages?: ErrorMessages;
  header?: ReactNode;
}

/** A list from the server that pages, refreshes, and keeps its items when a refresh fails. */
export const PagedList = <Item,>({
  query,
  getKey,
  renderItem,
  initialItemCount,
  emptyState,
  errorMessages,
  header,
  ...viewabilityProps
}: PagedListProps<Item>) => {
  const intl = useIntl();
  const bottomPadding = useBottomPadding();
  const {data, error, hasNextPage, fetchNextPage, refetch} = query;
  const [refresh, isRefreshing] = useAsyncAction(() => refetch());
  const refreshControl = useRefreshControl(refresh, isRefreshing);

  // An item that moved between two requests can be on both pages.
  const items = useMemo(() => {
    const pageItems = data?.pages.flatMap(page => page.items) ?? [];
    return [...new Map(pageItems.map(item => [getKey(item), item])).values()];
  }, [data, getKey]);

  return (
    <>
      {data && error ? (
        <Banner
          tone="warning"
          icon="disconnect"
          message={intl.formatMessage(messages.stale)}
          action={{
            label: intl.formatMessage(commonMessages.retry),
            onPress: refresh,
          }}
        />
      ) : null}
      <FlatList
        {...viewabilityProps}
        data={items}
        keyExtractor={getKey}
        renderItem={({item}) => renderItem(item)}
        ListHeaderComponent={<>{header}</>}
        ListEmptyComponent={
          data ? (
            emptyState
          ) : (
            <UnloadedState
              error={error}
              errorMessages={errorMessages}
              onRetry={refresh}
            />
          )
        }
        ListFooterComponent={
          hasNextPage ? (
            <Button
              variant="text"
              label={intl.formatMessage(messages.showMore)}
              loading={query.isFetchingNextPage}
              onPress={fetchNextPage}
            />
          ) : null
        }
        contentContainerStyle={[styles.content, bottomPadding]}
        initialNumToRender={initialItemCount}
        maxToRenderPerBatch={initialItemCount}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        onEndReached={() => hasNextPage && fetchNextPage()}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
      />
    </>
  );
};
