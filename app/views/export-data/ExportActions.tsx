import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useErrorFormat} from '../../helpers/useErrorFormat';
import {commonMessages} from '../../i18n/commonMessages';
import {messages} from './messages';
import {useExport} from './useExport';

export const ExportActions = () => {
  const intl = useIntl();
  const formatError = useErrorFormat();
  const {state, startExport, cancelExport, shareArchive} = useExport();

  switch (state.status) {
    case 'idle':
      return (
        <Button
          icon="export"
          label={intl.formatMessage(messages.export)}
          onPress={startExport}
        />
      );
    case 'downloading':
      return (
        <>
          <Banner loading message={intl.formatMessage(messages.progress)} />
          <Button
            variant="secondary"
            label={intl.formatMessage(commonMessages.cancel)}
            onPress={cancelExport}
          />
        </>
      );
    case 'failed':
      return (
        <>
          <Banner tone="error" message={formatError(state.error)} />
          <Button
            icon="reload"
            label={intl.formatMessage(commonMessages.retry)}
            onPress={startExport}
          />
        </>
      );
    case 'ready':
      return (
        <Button
          icon="share-alt"
          label={intl.formatMessage(messages.shareAgain)}
          onPress={() => shareArchive(state.fileName)}
        />
      );
  }
};
