import {formatRecoveryCode} from '@tailspan/core/science/withdrawalToken';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/dialogs/Sheet';
import {Section} from '../../components/forms/Section';
import {Text} from '../../components/Text';
import {useDevice} from '../../device/useDevice';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {messages} from './messages';
import {RecoveryCodeText} from './RecoveryCodeText';

interface RecoveryCodeSheetProps {
  /** The active token comes first. */
  tokens: string[];
  onClose: () => void;
}

export const RecoveryCodeSheet = ({
  tokens,
  onClose,
}: RecoveryCodeSheetProps) => {
  const intl = useIntl();
  const {share} = useDevice();
  const [activeToken, ...earlierTokens] = tokens;

  const [shareCodes] = useAsyncAction(() => {
    const lines = tokens.map(token =>
      intl.formatMessage(messages.copyText, {code: formatRecoveryCode(token)}),
    );
    return share.shareText(lines.join('\n'));
  });

  return (
    <Sheet
      title={intl.formatMessage(messages.title)}
      onClose={onClose}
      footer={
        <Button
          icon="share-alt"
          label={intl.formatMessage(messages.saveCopy)}
          onPress={shareCodes}
        />
      }>
      <RecoveryCodeText token={activeToken} />
      <Text color="secondaryText">
        {intl.formatMessage(messages.explanation)}
      </Text>
      {earlierTokens.length > 0 && (
        <Section
          title={intl.formatMessage(messages.earlierTitle, {
            count: earlierTokens.length,
          })}
          description={intl.formatMessage(messages.earlierExplanation)}>
          {earlierTokens.map(token => (
            <RecoveryCodeText key={token} token={token} />
          ))}
        </Section>
      )}
    </Sheet>
  );
};
