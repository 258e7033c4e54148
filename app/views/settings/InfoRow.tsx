import {type MessageDescriptor, useIntl} from 'react-intl';
import {View} from 'react-native';
import type {IconName} from '../../components/Icon';
import {RowLabel} from '../../components/rows/RowLabel';
import {useRowStyles} from '../../components/rows/useRowStyles';

interface InfoRowProps {
  icon?: IconName;
  label: MessageDescriptor;
  description: MessageDescriptor;
}

/** A row of fixed text that is not a control. */
export const InfoRow = ({icon, label, description}: InfoRowProps) => {
  const rowStyles = useRowStyles();
  const intl = useIntl();
  return (
    <View accessible style={rowStyles.row}>
      <RowLabel
        icon={icon}
        label={intl.formatMessage(label)}
        description={intl.formatMessage(description)}
      />
    </View>
  );
};
