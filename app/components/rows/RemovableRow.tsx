import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {CORNER_RADIUS, createStylesHook} from '../../helpers/theme';
import {IconButton} from '../IconButton';
import {messages} from '../messages';
import {RowLabel, type RowLabelProps} from './RowLabel';

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    padding: 4,
    paddingLeft: 12,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    borderColor: colors.divider,
  },
}));

interface RemovableRowProps extends RowLabelProps {
  /** Omit it to hide the remove button. */
  onRemove?: () => void;
  /** A chip or a further control before the remove button. */
  accessory?: ReactNode;
}

export const RemovableRow = ({
  onRemove,
  accessory,
  ...labelProps
}: RemovableRowProps) => {
  const styles = useStyles();
  const intl = useIntl();
  return (
    <View style={styles.row}>
      <RowLabel {...labelProps} />
      {accessory}
      {onRemove && (
        <IconButton
          icon="delete"
          color="danger"
          label={intl.formatMessage(messages.removeItem, {
            name: labelProps.label,
          })}
          onPress={onRemove}
        />
      )}
    </View>
  );
};
