import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {useDevice} from '../../device/useDevice';
import {createStylesHook, PAGE_MARGIN} from '../../helpers/theme';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {commonMessages} from '../../i18n/commonMessages';
import {messages} from './messages';

const useStyles = createStylesHook(colors => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 8,
    backgroundColor: colors.surface,
  },
  code: {letterSpacing: 4},
}));

interface InviteCodeProps {
  contestName: string;
  code: string;
}

export const InviteCode = ({contestName, code}: InviteCodeProps) => {
  const styles = useStyles();
  const intl = useIntl();
  const {share} = useDevice();
  const [shareInvitation] = useAsyncAction(() =>
    share.shareText(
      intl.formatMessage(messages.invitation, {name: contestName, code}),
    ),
  );

  return (
    <View style={styles.strip}>
      <View>
        <Text variant="caption" color="secondaryText">
          {intl.formatMessage(messages.inviteCode)}
        </Text>
        <Text
          variant="heading"
          selectable
          aria-label={[...code].join(' ')}
          testID="invite-code"
          style={styles.code}>
          {code}
        </Text>
      </View>
      <Button
        icon="share-alt"
        label={intl.formatMessage(commonMessages.share)}
        onPress={shareInvitation}
      />
    </View>
  );
};
