import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Section} from '../../components/forms/Section';
import type {LocalCatch} from '../../database/catches/localCatch';
import {useAppNavigation} from '../../navigation/hooks';
import {hasLocation} from '../map/catchClusters';
import {LocationPreview} from './LocationPreview';
import {messages} from './messages';

interface CatchLocationProps {
  fish: LocalCatch;
}

export const CatchLocation = ({fish}: CatchLocationProps) => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const isPinned = hasLocation(fish);

  return (
    <Section
      title={intl.formatMessage(messages.title)}
      description={intl.formatMessage(
        isPinned ? messages.privacy : messages.missing,
      )}>
      {isPinned && <LocationPreview lat={fish.lat} lon={fish.lon} />}
      <Button
        variant="secondary"
        icon="environment"
        label={intl.formatMessage(
          isPinned ? messages.movePin : messages.addPin,
        )}
        onPress={() => navigation.navigate('PinEditor', {catchId: fish.id})}
      />
    </Section>
  );
};
