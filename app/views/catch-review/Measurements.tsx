import type {CatchMeasurement} from '@tailspan/core/catches/catch';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Figure, FigureGrid} from '../../components/Figure';
import {useUnitFormat} from '../../helpers/useUnitFormat';
import {messages} from './messages';
import {VerifiedBadge} from './VerifiedBadge';

const styles = StyleSheet.create({
  lengthRow: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

interface MeasurementsProps {
  /** Another angler's catch comes without toleranceMm. */
  fish: Pick<CatchMeasurement, 'lengthMm' | 'girthMm' | 'weightEstG'> & {
    toleranceMm?: number | null;
  };
}

export const Measurements = ({fish}: MeasurementsProps) => {
  const intl = useIntl();
  const {formatLength, formatTolerance, formatWeight} = useUnitFormat();
  const {lengthMm, toleranceMm = null, girthMm, weightEstG} = fish;

  if (lengthMm === null || girthMm === null || weightEstG === null) {
    return null;
  }

  return (
    <FigureGrid>
      <View style={styles.lengthRow}>
        <Figure
          label={intl.formatMessage(messages.length)}
          value={formatLength(lengthMm)}
          suffix={
            toleranceMm === null ? undefined : formatTolerance(toleranceMm)
          }
          icon="safety-certificate"
          testID="catch-length"
        />
        <VerifiedBadge />
      </View>
      <Figure
        label={intl.formatMessage(messages.girth)}
        value={formatLength(girthMm)}
        icon="safety-certificate"
        testID="catch-girth"
      />
      <Figure
        label={intl.formatMessage(messages.weight)}
        value={formatWeight(weightEstG)}
        testID="catch-weight"
      />
    </FigureGrid>
  );
};
