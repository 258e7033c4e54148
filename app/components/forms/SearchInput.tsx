import {useIntl} from 'react-intl';
import {TextField as BaseTextField} from 'react-native-ui-lib';
import {
  createStylesHook,
  MIN_TARGET_SIZE,
  PAGE_MARGIN,
  useColors,
} from '../../helpers/theme';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {messages} from '../messages';

const useStyles = createStylesHook(colors => ({
  field: {
    gap: 12,
    paddingLeft: PAGE_MARGIN,
    paddingRight: 4,
    backgroundColor: colors.surface,
  },
  input: {minHeight: MIN_TARGET_SIZE, fontSize: 16, color: colors.text},
}));

interface SearchInputProps {
  /** Both the placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export const SearchInput = ({
  label,
  value,
  onChangeText,
  autoFocus,
}: SearchInputProps) => {
  const styles = useStyles();
  const colors = useColors();
  const intl = useIntl();
  const clearButton = (
    <IconButton
      icon="close-circle"
      color="secondaryText"
      label={intl.formatMessage(messages.clearSearch)}
      onPress={() => onChangeText('')}
    />
  );

  return (
    <BaseTextField
      accessibilityLabel={label}
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus={autoFocus}
      fieldStyle={styles.field}
      innerFlexBehavior
      leadingAccessory={<Icon name="search" color="secondaryText" size={20} />}
      onChangeText={onChangeText}
      placeholder={label}
      placeholderTextColor={colors.secondaryText}
      returnKeyType="search"
      selectionColor={colors.accent}
      style={styles.input}
      trailingAccessory={value ? clearButton : undefined}
      value={value}
    />
  );
};
