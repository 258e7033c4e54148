import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {useSpeciesName} from '../../helpers/useSpeciesName';
import {commonMessages} from '../../i18n/commonMessages';
import {useAppNavigation} from '../../navigation/hooks';
import {TopBar} from '../../navigation/TopBar';
import {CatchEntries} from '../catch-entries/CatchEntries';
import {CatchLocation} from '../catch-location/CatchLocation';
import {CatchLayout} from '../catch-review/CatchLayout';
import {CatchLoader, type CatchProps} from '../catch-review/CatchLoader';
import {CatchWeather} from '../catch-review/CatchWeather';
import {Measurements} from '../catch-review/Measurements';
import {ReviewActions} from '../catch-review/ReviewActions';
import {SpeciesPicker} from '../catch-review/SpeciesPicker';
import {useDeleteCatch} from '../catch-review/useDeleteCatch';
import {messages as journalMessages} from '../journal/messages';
import {CatchFacts} from './CatchFacts';
import {messages} from './messages';

const SavedCatchActions = ({fish}: CatchProps) => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const deleteCatch = useDeleteCatch(fish.id, navigation.goBack);
  return (
    <ButtonRow>
      <Button
        variant="danger"
        icon="delete"
        label={intl.formatMessage(commonMessages.delete)}
        onPress={deleteCatch}
      />
      <Button
        icon="send"
        label={intl.formatMessage(journalMessages.post)}
        disabled={fish.status !== 'measured'}
        onPress={() => navigation.navigate('PostEditor', {catchIds: [fish.id]})}
      />
    </ButtonRow>
  );
};

const LoadedCatchDetail = ({fish}: CatchProps) => {
  const intl = useIntl();
  const getSpeciesName = useSpeciesName();
  const needsReview =
    !fish.isSaved ||
    fish.status === 'failed' ||
    fish.refusal?.action === 'upload';

  return (
    <CatchLayout
      fish={fish}
      footer={
        needsReview ? (
          <ReviewActions fish={fish} />
        ) : (
          <SavedCatchActions fish={fish} />
        )
      }>
      <TopBar
        title={
          fish.speciesCode
            ? getSpeciesName(fish.speciesCode)
            : intl.formatMessage(messages.title)
        }
      />
      {fish.needsSpecies && <SpeciesPicker fish={fish} />}
      <Measurements fish={fish} />
      <CatchFacts fish={fish} />
      {fish.status !== 'failed' && <CatchEntries fish={fish} />}
      {fish.status === 'measured' && <CatchWeather fish={fish} />}
      <CatchLocation fish={fish} />
    </CatchLayout>
  );
};

export const CatchDetail = () => (
  <CatchLoader>{fish => <LoadedCatchDetail fish={fish} />}</CatchLoader>
);
