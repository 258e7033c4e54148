import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Figure, FigureGrid} from '../../components/Figure';
import {useUnitFormat} from '../../helpers/useUnitFormat';
import type {CatchProps} from './CatchLoader';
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

export const Measurements = ({fish}: CatchProps) => {
  const intl = useIntl();
  const {formatLength, formatTolerance, formatWeight} = useUnitFormat();
  const {lengthMm, toleranceMm, girthMm, weightEstG} = fish;

  if (
    lengthMm === null ||
    toleranceMm === null ||
    girthMm === null ||
    weightEstG === null
  ) {
    return null;
  }

  return (
    <FigureGrid>
      <View style={styles.lengthRow}>
        <Figure
          label={intl.formatMessage(messages.length)}
          value={formatLength(lengthMm)}
          suffix={formatTolerance(toleranceMm)}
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
