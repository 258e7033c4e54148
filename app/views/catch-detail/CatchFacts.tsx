import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/rows/RowGroup';
import {useDateFormat} from '../../helpers/useDateFormat';
import {commonMessages} from '../../i18n/commonMessages';
import {useAppNavigation} from '../../navigation/hooks';
import type {CatchProps} from '../catch-review/CatchLoader';
import {markerMessages} from '../product-registration/markerMessages';
import {CatchSpecies} from './CatchSpecies';
import {DetailRow} from './DetailRow';
import {messages} from './messages';

export const CatchFacts = ({fish}: CatchProps) => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const {formatDateTime} = useDateFormat();

  return (
    <RowGroup>
      {fish.status === 'measured' && !fish.needsSpecies && (
        <CatchSpecies fish={fish} />
      )}
      <DetailRow
        icon="clock-circle"
        label={intl.formatMessage(messages.caught)}
        value={formatDateTime(fish.capturedAt, fish.utcOffsetMinutes)}
      />
      <DetailRow
        icon="file-text"
        label={intl.formatMessage(messages.notes)}
        value={fish.notes}
        placeholder={intl.formatMessage(messages.notesPlaceholder)}>
        <Button
          variant="text"
          label={intl.formatMessage(commonMessages.edit)}
          accessibilityLabel={intl.formatMessage(messages.editNotes)}
          onPress={() => navigation.navigate('CatchNotes', {catchId: fish.id})}
        />
      </DetailRow>
      {fish.markerModel && (
        <DetailRow
          icon="aim"
          label={intl.formatMessage(messages.marker)}
          value={intl.formatMessage(markerMessages[fish.markerModel])}
        />
      )}
    </RowGroup>
  );
};
