import {useIntl} from 'react-intl';
import {Figure, FigureGrid} from '../../components/Figure';
import {useUnitFormat} from '../../helpers/useUnitFormat';
import type {CatchProps} from './CatchLoader';
import {messages} from './messages';
import {VerifiedBadge} from './VerifiedBadge';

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
      <Figure
        label={intl.formatMessage(messages.length)}
        value={formatLength(lengthMm)}
        suffix={formatTolerance(toleranceMm)}
        testID="catch-length"
      />
      <Figure
        label={intl.formatMessage(messages.girth)}
        value={formatLength(girthMm)}
        testID="catch-girth"
      />
      <Figure
        label={intl.formatMessage(messages.weight)}
        value={formatWeight(weightEstG)}
        testID="catch-weight"
      />
      <VerifiedBadge />
    </FigureGrid>
  );
};
