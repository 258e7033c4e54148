import {useIntl} from 'react-intl';
import {Section} from '../../components/forms/Section';
import {RowGroup} from '../../components/rows/RowGroup';
import {InfoRow} from '../settings/InfoRow';
import {creditMessages as credits, messages} from './messages';

export const Credits = () => {
  const intl = useIntl();
  return (
    <>
      <Section title={intl.formatMessage(messages.dataCredits)}>
        <RowGroup>
          <InfoRow
            label={credits.records}
            description={credits.recordsDetail}
          />
          <InfoRow label={credits.girth} description={credits.girthDetail} />
          <InfoRow
            label={credits.weather}
            description={credits.weatherDetail}
          />
          <InfoRow label={credits.maps} description={credits.mapsDetail} />
        </RowGroup>
      </Section>
      <Section title={intl.formatMessage(messages.modelCredits)}>
        <RowGroup>
          <InfoRow
            label={credits.networks}
            description={credits.networksDetail}
          />
          <InfoRow
            label={credits.training}
            description={credits.trainingDetail}
          />
          <InfoRow
            label={credits.markers}
            description={credits.markersDetail}
          />
        </RowGroup>
      </Section>
    </>
  );
};
