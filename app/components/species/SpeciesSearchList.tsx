import type {SpeciesCandidate} from '@tailspan/core/catches/catch';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {FlatList} from 'react-native';
import {getSearchWords} from '../../database/catches/searchText';
import {SearchInput} from '../forms/SearchInput';
import {messages} from '../messages';
import {CheckRow} from '../rows/CheckRow';
import {EmptyState} from '../states/EmptyState';
import {formatConfidence} from './formatConfidence';
import {useSpeciesByCode, type LocalizedSpecies} from './SpeciesProvider';

const matchesSearch = (
  {localizedName, commonName, scientificName}: LocalizedSpecies,
  searchWords: string[],
) => {
  const names = getSearchWords(
    `${localizedName} ${commonName} ${scientificName}`,
  ).join(' ');
  return searchWords.every(word => names.includes(word));
};

interface SpeciesSearchListProps {
  selectedCodes: string[];
  onPress: (code: string) => void;
  role?: 'checkbox' | 'radio';
  /** Listed first, with their confidence. */
  candidates?: SpeciesCandidate[];
}

/** Fills its parent: use it in a Sheet or Screen with scrollable={false}. */
export const SpeciesSearchList = ({
  selectedCodes,
  onPress,
  role,
  candidates = [],
}: SpeciesSearchListProps) => {
  const intl = useIntl();
  const speciesByCode = useSpeciesByCode();
  const [searchText, setSearchText] = useState('');

  const getConfidence = ({code}: LocalizedSpecies) =>
    candidates.find(candidate => candidate.code === code)?.confidence;
  const searchWords = getSearchWords(searchText);
  const matchingSpecies = [...speciesByCode.values()]
    .filter(species => matchesSearch(species, searchWords))
    .sort(
      (left, right) =>
        (getConfidence(right) ?? -1) - (getConfidence(left) ?? -1),
    );

  const renderRow = ({item: species}: {item: LocalizedSpecies}) => {
    const confidence = getConfidence(species);
    return (
      <CheckRow
        role={role}
        label={species.localizedName}
        description={species.scientificName}
        value={
          confidence === undefined
            ? undefined
            : formatConfidence(intl, confidence)
        }
        checked={selectedCodes.includes(species.code)}
        onPress={() => onPress(species.code)}
      />
    );
  };

  return (
    <>
      <SearchInput
        label={intl.formatMessage(messages.searchSpecies)}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlatList
        data={matchingSpecies}
        keyExtractor={species => species.code}
        renderItem={renderRow}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            title={intl.formatMessage(messages.noSpeciesTitle)}
            message={intl.formatMessage(messages.noSpeciesMessage)}
          />
        }
      />
    </>
  );
};
