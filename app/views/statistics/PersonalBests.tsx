import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Section} from '../../components/forms/Section';
import {useSpeciesByCode} from '../../components/species/SpeciesProvider';
import {TableHeader, TableRow, type TableColumn} from '../../components/Table';
import {Text} from '../../components/Text';
import type {SpeciesBest} from '../../database/catches/statistics';
import {useSpeciesName} from '../../helpers/useSpeciesName';
import {useUnitFormat} from '../../helpers/useUnitFormat';
import {useAppNavigation} from '../../navigation/hooks';
import {messages} from './messages';

const NO_VALUE = '–';

interface PersonalBestsProps {
  bests: SpeciesBest[];
}

export const PersonalBests = ({bests}: PersonalBestsProps) => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const getSpeciesName = useSpeciesName();
  const speciesByCode = useSpeciesByCode();
  const {formatLength} = useUnitFormat();

  const columns: TableColumn[] = [
    {title: intl.formatMessage(messages.species), flex: 2},
    {title: intl.formatMessage(messages.longest), flex: 1.3, align: 'right'},
    {title: intl.formatMessage(messages.ofRecord), flex: 1.1, align: 'right'},
  ];
  // A source starts with its publication, before the first comma.
  const sources = new Set(
    bests.flatMap(
      ({speciesCode}) =>
        speciesByCode.get(speciesCode)?.recordLengthSource?.split(',')[0] ?? [],
    ),
  );

  const formatPercent = (percent: number) =>
    intl.formatNumber(percent / 100, {
      style: 'percent',
      minimumFractionDigits: 1,
    });

  const renderRow = ({
    speciesCode,
    catchCount,
    bestCatch,
    percentOfRecord,
  }: SpeciesBest) => (
    <TableRow
      key={speciesCode}
      columns={columns}
      onPress={() =>
        navigation.navigate('CatchDetail', {catchId: bestCatch.id})
      }
      cells={[
        <>
          <Text>{getSpeciesName(speciesCode)}</Text>
          <Text variant="caption" color="secondaryText">
            {intl.formatMessage(messages.speciesCatchCount, {
              count: catchCount,
            })}
          </Text>
        </>,
        bestCatch.lengthMm === null
          ? NO_VALUE
          : formatLength(bestCatch.lengthMm),
        percentOfRecord === null ? NO_VALUE : formatPercent(percentOfRecord),
      ]}
    />
  );

  return (
    <Section title={intl.formatMessage(messages.bests)}>
      <View>
        <TableHeader columns={columns} />
        {bests.map(renderRow)}
      </View>
      {sources.size > 0 && (
        <Text variant="caption" color="secondaryText">
          {intl.formatMessage(messages.recordSource, {
            sources: [...sources].join('; '),
          })}
        </Text>
      )}
    </Section>
  );
};
