import {MIN_SPECIES_CONFIDENCE} from '@tailspan/core/catches/catchRules';
import {useIntl} from 'react-intl';
import {Text} from '../../components/Text';
import {useAppNavigation} from '../../navigation/hooks';
import {HowToGuide} from '../product-registration/HowToGuide';
import {CatchLayout} from './CatchLayout';
import {CatchLoader, type CatchProps} from './CatchLoader';
import {CatchWeather} from './CatchWeather';
import {Measurements} from './Measurements';
import {messages} from './messages';
import {ReviewActions} from './ReviewActions';
import {SpeciesPicker} from './SpeciesPicker';

const ReviewResults = ({fish}: CatchProps) => {
  // A required choice comes first, so that it is in view on a small phone.
  const isPickerFirst = (fish.speciesConfidence ?? 0) < MIN_SPECIES_CONFIDENCE;
  return (
    <>
      {isPickerFirst && <SpeciesPicker fish={fish} />}
      <Measurements fish={fish} />
      {!isPickerFirst && <SpeciesPicker fish={fish} />}
      <CatchWeather fish={fish} />
    </>
  );
};

export const CatchReview = () => {
  const intl = useIntl();
  const navigation = useAppNavigation();

  return (
    <CatchLoader>
      {fish => (
        <CatchLayout
          fish={fish}
          footer={<ReviewActions fish={fish} onSaved={navigation.goBack} />}>
          {fish.status === 'measured' && <ReviewResults fish={fish} />}
          {(fish.status === 'pending' || fish.status === 'measuring') &&
            !fish.refusal && (
              <Text color="secondaryText">
                {intl.formatMessage(messages.storedOnPhone)}
              </Text>
            )}
          {fish.status === 'failed' && <HowToGuide />}
        </CatchLayout>
      )}
    </CatchLoader>
  );
};
