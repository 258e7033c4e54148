import type {
  ContestSettings,
  ScoringMode,
} from '@tailspan/core/contests/contest';
import {useIntl} from 'react-intl';
import {useSpeciesName} from '../../helpers/useSpeciesName';
import {useUnitFormat} from '../../helpers/useUnitFormat';
import {messages} from './messages';

export const useContestFormat = () => {
  const intl = useIntl();
  const getSpeciesName = useSpeciesName();
  const {formatLength} = useUnitFormat();

  const formatScore = (scoring: ScoringMode, score: number): string =>
    scoring === 'length'
      ? formatLength(score)
      : intl.formatNumber(score, {
          minimumFractionDigits: 1,
          maximumFractionDigits: 1,
        });

  const formatScoring = ({scoring, maxCounted}: ContestSettings): string =>
    intl.formatMessage(
      scoring === 'length' ? messages.lengthSummary : messages.percentSummary,
      {count: maxCounted},
    );

  const formatSpecies = (speciesCodes: string[]): string => {
    if (speciesCodes.length === 0) {
      return intl.formatMessage(messages.allSpecies);
    }
    return speciesCodes.length === 1
      ? getSpeciesName(speciesCodes[0])
      : intl.formatMessage(messages.speciesCount, {count: speciesCodes.length});
  };

  return {formatScore, formatScoring, formatSpecies};
};
