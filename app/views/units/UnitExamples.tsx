import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {type TableColumn, TableHeader, TableRow} from '../../components/Table';
import {useUnitFormat} from '../../helpers/useUnitFormat';
import {messages} from './messages';

export const UnitExamples = () => {
  const intl = useIntl();
  const unitFormat = useUnitFormat();

  const columns: TableColumn[] = [
    {title: intl.formatMessage(messages.measure), flex: 3},
    {title: intl.formatMessage(messages.example), flex: 2, align: 'right'},
  ];
  const examples = [
    {message: messages.length, text: unitFormat.formatLength(500)},
    {message: messages.weight, text: unitFormat.formatWeight(1557)},
    {message: messages.distance, text: unitFormat.formatDistance(4200)},
    {message: messages.elevation, text: unitFormat.formatElevation(85)},
    {message: messages.temperature, text: unitFormat.formatTemperature(18)},
    {message: messages.wind, text: unitFormat.formatSpeed(3.5)},
    {message: messages.pressure, text: unitFormat.formatPressure(1013)},
  ];

  return (
    <View role="table">
      <TableHeader columns={columns} />
      {examples.map(({message, text}) => (
        <TableRow
          key={message.id}
          columns={columns}
          cells={[intl.formatMessage(message), text]}
        />
      ))}
    </View>
  );
};
