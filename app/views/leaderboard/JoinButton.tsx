import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {PAGE_MARGIN} from '../../helpers/theme';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {useAccountContext} from '../../session/hooks';
import {joinPublicContest} from '../../sync/contests/contestActions';
import {contestErrorMessages} from '../contests/errorMessages';
import {useDisplayNamePrompt} from '../display-name/useDisplayNamePrompt';
import {messages} from './messages';

const styles = StyleSheet.create({
  button: {marginHorizontal: PAGE_MARGIN, marginVertical: 12},
});

interface JoinButtonProps {
  contestId: string;
  onJoined: () => Promise<unknown>;
}

export const JoinButton = ({contestId, onJoined}: JoinButtonProps) => {
  const intl = useIntl();
  const context = useAccountContext();
  const {requireDisplayName, displayNamePrompt} = useDisplayNamePrompt();

  const [joinContest, isJoining] = useAsyncAction(async () => {
    if (await requireDisplayName()) {
      await joinPublicContest(context, contestId);
      await onJoined();
    }
  }, contestErrorMessages);

  return (
    <>
      <Button
        label={intl.formatMessage(messages.join)}
        loading={isJoining}
        onPress={joinContest}
        style={styles.button}
      />
      {displayNamePrompt}
    </>
  );
};
