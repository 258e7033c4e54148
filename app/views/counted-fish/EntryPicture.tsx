import type {SharedEntry} from '@tailspan/core/contests/entry';
import {calculateScore} from '@tailspan/core/contests/scoring';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Chip, ChipRow} from '../../components/Chip';
import {ZoomablePicture} from '../../components/pictures/ZoomablePicture';
import {useSpeciesByCode} from '../../components/species/SpeciesProvider';
import {Text} from '../../components/Text';
import {PAGE_MARGIN} from '../../helpers/theme';
import {useUnitFormat} from '../../helpers/useUnitFormat';
import {commonMessages} from '../../i18n/commonMessages';
import {MeasurementOverlay} from '../catch-review/MeasurementOverlay';
import {messages as reviewMessages} from '../catch-review/messages';
import {useContestFormat} from '../contests/useContestFormat';
import {markerMessages} from '../product-registration/markerMessages';
import {messages} from './messages';

const styles = StyleSheet.create({
  facts: {gap: 4, paddingHorizontal: PAGE_MARGIN, paddingVertical: 12},
});

interface EntryPictureProps {
  entry: SharedEntry;
}

/** An entry's picture with its measurement lines, followed by its frozen figures. */
export const EntryPicture = ({entry}: EntryPictureProps) => {
  const intl = useIntl();
  const speciesByCode = useSpeciesByCode();
  const {formatLength} = useUnitFormat();
  const {formatScore} = useContestFormat();
  const {geometry, lengthMm, recordLengthMm} = entry;
  // An entry carries the English name that its species had when it was submitted.
  const listedSpecies = [...speciesByCode.values()].find(
    ({commonName}) => commonName === entry.speciesName,
  );
  const species =
    listedSpecies?.localizedName ??
    entry.speciesName ??
    intl.formatMessage(commonMessages.unknownSpecies);
  const length = formatLength(lengthMm);

  return (
    <>
      <ZoomablePicture
        uri={entry.pictureUrl}
        accessibilityLabel={intl.formatMessage(messages.picture, {
          species,
          length,
        })}
        aspectRatio={geometry.width / geometry.height}
        renderOverlay={frame => (
          <MeasurementOverlay
            geometry={geometry}
            frame={frame}
            lengthLabel={length}
            girthLabel={intl.formatMessage(reviewMessages.girthLabel, {
              girth: formatLength(entry.girthMm),
            })}
          />
        )}
      />
      <View style={styles.facts}>
        <ChipRow>
          <Chip tone="species" label={species} />
          <Chip tone="verified" icon="safety-certificate" label={length} />
          {recordLengthMm !== null && (
            <Chip
              label={intl.formatMessage(messages.percentOfRecord, {
                score: formatScore(
                  'percentRecord',
                  calculateScore('percentRecord', lengthMm, recordLengthMm),
                ),
              })}
            />
          )}
        </ChipRow>
        <Text variant="caption" color="secondaryText">
          {intl.formatMessage(messages.marker, {
            marker: intl.formatMessage(markerMessages[entry.markerModel]),
          })}
        </Text>
        {recordLengthMm !== null && (
          <Text variant="caption" color="secondaryText">
            {intl.formatMessage(messages.record, {
              length: formatLength(recordLengthMm),
              source: entry.recordLengthSource,
            })}
          </Text>
        )}
      </View>
    </>
  );
};
