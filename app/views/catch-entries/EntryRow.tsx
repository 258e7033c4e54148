import type {Contest} from '@tailspan/core/contests/contest';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {useConfirm} from '../../components/dialogs/ConfirmProvider';
import {useRowStyles} from '../../components/rows/useRowStyles';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {MIN_TARGET_SIZE} from '../../helpers/theme';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {useAppNavigation} from '../../navigation/hooks';
import {useAccountContext} from '../../session/hooks';
import {requestEntryAction} from '../../sync/contests/entryActions';
import type {EntryState} from './entryState';
import {EntryStatus} from './EntryStatus';
import {messages} from './messages';

const styles = StyleSheet.create({
  texts: {flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center'},
  button: {minWidth: 100, maxWidth: '45%'},
});

interface EntryRowProps {
  contest: Contest;
  catchId: string;
  state: EntryState;
}

export const EntryRow = ({contest, catchId, state}: EntryRowProps) => {
  const rowStyles = useRowStyles();
  const intl = useIntl();
  const confirm = useConfirm();
  const context = useAccountContext();
  const navigation = useAppNavigation();
  const {id: contestId, name} = contest;
  const {status} = state;

  const [submitEntry] = useAsyncAction(() =>
    requestEntryAction(context, contestId, catchId, 'submit'),
  );

  const [withdrawEntry] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: intl.formatMessage(messages.withdrawTitle, {name}),
      message: intl.formatMessage(messages.withdrawMessage),
      confirmLabel: intl.formatMessage(messages.withdraw),
      destructive: true,
    });
    if (isConfirmed) {
      await requestEntryAction(context, contestId, catchId, 'withdraw');
    }
  });

  return (
    <View style={rowStyles.row} testID="entry-row">
      <Touchable
        role="link"
        onPress={() => navigation.navigate('Leaderboard', {contestId})}
        style={styles.texts}>
        <Text numberOfLines={2}>{name}</Text>
        <EntryStatus contest={contest} state={state} />
      </Touchable>
      {(status === 'eligible' || status === 'refused') && (
        <Button
          label={intl.formatMessage(messages.enter)}
          accessibilityLabel={intl.formatMessage(messages.enterLabel, {name})}
          onPress={submitEntry}
          style={styles.button}
        />
      )}
      {(status === 'entered' || status === 'submitting') && (
        <Button
          variant="secondary"
          label={intl.formatMessage(messages.withdraw)}
          accessibilityLabel={intl.formatMessage(messages.withdrawLabel, {
            name,
          })}
          onPress={withdrawEntry}
          style={styles.button}
        />
      )}
    </View>
  );
};
