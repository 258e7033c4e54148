import {getCellBounds} from '@tailspan/core/science/gridCell';
import type {RecordValues} from '@tailspan/core/science/scienceRecord';
import {type MessageDescriptor, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Section} from '../../components/forms/Section';
import {type TableColumn, TableHeader, TableRow} from '../../components/Table';
import {Text} from '../../components/Text';
import {useDateFormat} from '../../helpers/useDateFormat';
import {useSpeciesName} from '../../helpers/useSpeciesName';
import {useUnitFormat} from '../../helpers/useUnitFormat';
import {useUnitSystem} from '../../helpers/useUnitSystem';
import {GridIllustration} from './GridIllustration';
import {messages} from './messages';

const EXAMPLE: RecordValues = {
  speciesCode: 'largemouth-bass',
  lengthMm: 450,
  girthMm: 320,
  dateDay: '2026-06-14',
  gridCell: '46.2,-93.7',
};

const {south, north, west, east} = getCellBounds(EXAMPLE.gridCell);

const styles = StyleSheet.create({
  cell: {flexDirection: 'row', alignItems: 'center', gap: 16},
  cellTexts: {flex: 1, gap: 2},
});

export const ExampleRecord = () => {
  const intl = useIntl();
  const getSpeciesName = useSpeciesName();
  const {formatDate} = useDateFormat();
  const {formatLength} = useUnitFormat();
  const unitSystem = useUnitSystem();

  const formatDegrees = (degrees: number) =>
    intl.formatNumber(Math.abs(degrees), {minimumFractionDigits: 1});

  const columns: TableColumn[] = [
    {title: intl.formatMessage(messages.field)},
    {title: intl.formatMessage(messages.exampleLabel), align: 'right'},
  ];

  // Keyed by the record's type, so that a new field cannot be shared without being shown here.
  const rows: Record<keyof RecordValues, [MessageDescriptor, string]> = {
    speciesCode: [messages.species, getSpeciesName(EXAMPLE.speciesCode)],
    lengthMm: [messages.length, formatLength(EXAMPLE.lengthMm)],
    girthMm: [messages.girth, formatLength(EXAMPLE.girthMm)],
    dateDay: [messages.day, formatDate(EXAMPLE.dateDay, 0)],
    gridCell: [
      messages.gridCell,
      [
        intl.formatMessage(messages.northernRange, {
          from: formatDegrees(south),
          to: formatDegrees(north),
        }),
        intl.formatMessage(messages.westernRange, {
          from: formatDegrees(east),
          to: formatDegrees(west),
        }),
      ].join('\n'),
    ],
  };

  return (
    <Section title={intl.formatMessage(messages.exampleTitle)}>
      <View style={styles.cell}>
        <GridIllustration />
        <View style={styles.cellTexts}>
          <Text bold>{intl.formatMessage(messages.cellTitle)}</Text>
          <Text color="secondaryText">
            {intl.formatMessage(messages.cellSize, {unitSystem})}
          </Text>
        </View>
      </View>
      <View>
        <TableHeader columns={columns} />
        {Object.entries(rows).map(([name, [label, value]]) => (
          <TableRow
            key={name}
            columns={columns}
            cells={[intl.formatMessage(label), value]}
          />
        ))}
      </View>
      <Text variant="caption" color="secondaryText">
        {intl.formatMessage(messages.exampleNote)}
      </Text>
      <Banner icon="lock" message={intl.formatMessage(messages.neverShared)} />
    </Section>
  );
};
