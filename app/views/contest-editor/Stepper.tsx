import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {
  FieldFrame,
  type FieldFrameProps,
} from '../../components/forms/FieldFrame';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {createStylesHook} from '../../helpers/theme';
import {messages} from './messages';

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.secondaryText,
  },
  value: {flex: 1},
}));

interface StepperProps extends FieldFrameProps {
  value: number;
  valueText: string;
  minimum: number;
  maximum: number;
  disabled: boolean;
  onChange: (value: number) => void;
}

/** An underlined field for a small integer, changed by two buttons. */
export const Stepper = ({
  value,
  valueText,
  minimum,
  maximum,
  disabled,
  onChange,
  ...frameProps
}: StepperProps) => {
  const styles = useStyles();
  const intl = useIntl();
  const {label} = frameProps;
  return (
    <FieldFrame {...frameProps}>
      <View style={styles.row}>
        <Text
          aria-label={`${label}, ${valueText}`}
          aria-live="polite"
          color={disabled ? 'secondaryText' : 'text'}
          style={styles.value}>
          {valueText}
        </Text>
        <IconButton
          icon="minus"
          color="accent"
          label={intl.formatMessage(messages.decrease, {label})}
          disabled={disabled || value <= minimum}
          onPress={() => onChange(value - 1)}
        />
        <IconButton
          icon="plus"
          color="accent"
          label={intl.formatMessage(messages.increase, {label})}
          disabled={disabled || value >= maximum}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </FieldFrame>
  );
};
