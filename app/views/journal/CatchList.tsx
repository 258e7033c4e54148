import type {ReactElement, Ref} from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type FlatListProps,
} from 'react-native';
import {TILE_ASPECT_RATIO} from '../../components/pictures/PhotoTile';
import {ErrorState} from '../../components/states/ErrorState';
import {LoadingState} from '../../components/states/LoadingState';
import type {CatchFilter} from '../../database/catches/catchFilter';
import type {CatchSummary} from '../../database/catches/localCatch';
import {useBottomPadding} from '../../helpers/useBottomPadding';
import {useErrorFormat} from '../../helpers/useErrorFormat';
import {useJournal} from '../../session/queryHooks';
import {SwipeableCatchTile} from './SwipeableCatchTile';

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  gutter: {height: 2},
});

const Gutter = () => <View style={styles.gutter} />;

interface CatchListProps extends Pick<
  FlatListProps<CatchSummary>,
  'refreshControl'
> {
  ref?: Ref<FlatList<CatchSummary>>;
  filter: CatchFilter;
  header?: ReactElement;
  emptyState?: ReactElement;
}

/** The catches that match filter, newest first, as paged and virtualized tiles. */
export const CatchList = ({
  ref,
  filter,
  header,
  emptyState,
  refreshControl,
}: CatchListProps) => {
  const formatError = useErrorFormat();
  const bottomPadding = useBottomPadding();
  const {width, height} = useWindowDimensions();
  const {data: page, error, retry, loadMore} = useJournal(filter);
  const tilesPerScreen = Math.ceil((height * TILE_ASPECT_RATIO) / width);
  const unloadedState = error ? (
    <ErrorState message={formatError(error)} onRetry={retry} />
  ) : (
    <LoadingState />
  );

  return (
    <FlatList
      ref={ref}
      data={page?.catches}
      renderItem={({item}) => (
        <SwipeableCatchTile
          fish={item}
          isPersonalBest={page?.personalBestIds.has(item.id)}
        />
      )}
      ItemSeparatorComponent={Gutter}
      ListHeaderComponent={header}
      ListEmptyComponent={page ? emptyState : unloadedState}
      contentContainerStyle={[styles.content, bottomPadding]}
      initialNumToRender={tilesPerScreen}
      maxToRenderPerBatch={tilesPerScreen}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
    />
  );
};
