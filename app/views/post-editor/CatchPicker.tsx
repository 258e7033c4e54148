import {MAX_POST_CATCH_COUNT} from '@tailspan/core/posts/post';
import {useField} from 'formik';
import {type ReactNode, useCallback} from 'react';
import {useIntl} from 'react-intl';
import {FlatList, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {useToast} from '../../components/dialogs/ToastProvider';
import {Section} from '../../components/forms/Section';
import {EmptyState} from '../../components/states/EmptyState';
import {UnloadedState} from '../../components/states/UnloadedState';
import {PAGE_MARGIN} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {CatchChoice} from './CatchChoice';
import {messages} from './messages';
import {SpeciesFilterButton} from './SpeciesFilterButton';
import {toggleItem} from './toggleItem';
import {useCatchChoices} from './useCatchChoices';

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  header: {gap: 20, padding: PAGE_MARGIN, paddingBottom: 8},
});

interface CatchPickerProps {
  /** Scrolls with the grid. */
  header: ReactNode;
}

/** A grid of measured catches, bound to the enclosing form's catchIds. */
export const CatchPicker = ({header}: CatchPickerProps) => {
  const intl = useIntl();
  const showToast = useToast();
  const [{value: chosenIds}, , {setValue: setChosenIds}] =
    useField<string[]>('catchIds');
  const choices = useCatchChoices(chosenIds);
  const isFiltered = choices.speciesCodes.length > 0;

  const toggleCatch = useCallback(
    (catchId: string) => {
      const nextIds = toggleItem(chosenIds, catchId);
      if (nextIds.length > MAX_POST_CATCH_COUNT) {
        showToast(
          intl.formatMessage(messages.limitReached, {
            max: MAX_POST_CATCH_COUNT,
          }),
          'error',
        );
      } else {
        setChosenIds(nextIds);
      }
    },
    [chosenIds, setChosenIds, showToast, intl],
  );

  const controls = (
    <>
      {chosenIds.length > 0 && (
        <Button
          variant="text"
          label={intl.formatMessage(commonMessages.clear)}
          onPress={() => setChosenIds([])}
        />
      )}
      <SpeciesFilterButton
        speciesCodes={choices.speciesCodes}
        onChange={choices.setSpeciesCodes}
      />
    </>
  );

  const listHeader = (
    <View style={styles.header}>
      {header}
      <Section
        title={intl.formatMessage(messages.catches)}
        description={intl.formatMessage(messages.chosenCount, {
          count: chosenIds.length,
          max: MAX_POST_CATCH_COUNT,
        })}
        accessory={controls}
      />
    </View>
  );

  const emptyState = choices.catches ? (
    <EmptyState
      title={intl.formatMessage(
        isFiltered ? messages.noMatchesTitle : messages.noCatchesTitle,
      )}
      message={intl.formatMessage(
        isFiltered ? messages.noMatchesMessage : messages.noCatchesMessage,
      )}
    />
  ) : (
    <UnloadedState error={choices.error} onRetry={choices.retry} />
  );

  return (
    <FlatList
      data={choices.catches}
      renderItem={({item}) => (
        <CatchChoice
          fish={item}
          slideIndex={chosenIds.indexOf(item.id)}
          onToggle={toggleCatch}
        />
      )}
      numColumns={2}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={choices.loadMore}
      onEndReachedThreshold={1}
    />
  );
};
