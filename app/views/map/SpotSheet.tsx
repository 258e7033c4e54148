import {useIntl} from 'react-intl';
import {FlatList, StyleSheet} from 'react-native';
import {Sheet} from '../../components/dialogs/Sheet';
import type {CatchSummary} from '../../database/catches/localCatch';
import {CatchTile} from '../journal/CatchTile';
import {messages} from './messages';

const styles = StyleSheet.create({
  content: {gap: 2},
});

interface SpotSheetProps {
  catches: CatchSummary[];
  onOpenCatch: (catchId: string) => void;
  onClose: () => void;
}

/** Lists catches that are too close together for separate pins, newest first. */
export const SpotSheet = ({catches, onOpenCatch, onClose}: SpotSheetProps) => {
  const intl = useIntl();
  const sortedCatches = [...catches].sort(
    (left, right) => Date.parse(right.capturedAt) - Date.parse(left.capturedAt),
  );
  return (
    <Sheet
      title={intl.formatMessage(messages.spotTitle, {count: catches.length})}
      scrollable={false}
      onClose={onClose}>
      <FlatList
        data={sortedCatches}
        renderItem={({item}) => (
          <CatchTile fish={item} onPress={() => onOpenCatch(item.id)} />
        )}
        contentContainerStyle={styles.content}
        initialNumToRender={4}
        windowSize={5}
      />
    </Sheet>
  );
};
