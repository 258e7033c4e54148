import type {TextInputProps as NativeTextInputProps} from 'react-native';
import {TextField as BaseTextField} from 'react-native-ui-lib';
import {createStylesHook, useColors} from '../../helpers/theme';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';

const useStyles = createStylesHook(colors => ({
  input: {minHeight: 44, fontSize: 16, color: colors.text},
  multiline: {
    minHeight: 88,
    paddingTop: 12,
    paddingBottom: 12,
    textAlignVertical: 'top',
  },
  blurred: {
    borderBottomWidth: 1,
    paddingBottom: 1,
    borderColor: colors.secondaryText,
  },
  focused: {borderBottomWidth: 2, borderColor: colors.accent},
  invalid: {borderBottomWidth: 2, borderColor: colors.danger},
}));

export interface TextInputProps
  extends
    FieldFrameProps,
    Pick<
      NativeTextInputProps,
      | 'autoCapitalize'
      | 'autoComplete'
      | 'autoCorrect'
      | 'autoFocus'
      | 'editable'
      | 'keyboardType'
      | 'maxLength'
      | 'multiline'
      | 'placeholder'
      | 'returnKeyType'
      | 'textContentType'
    > {
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  onSubmitEditing?: () => void;
}

/** An underlined input. Inside a Formik form, use TextField. */
export const TextInput = ({
  label,
  required,
  hint,
  error,
  ...inputProps
}: TextInputProps) => {
  const styles = useStyles();
  const colors = useColors();

  const getUnderlineStyle = ({isFocused}: {isFocused: boolean}) => {
    if (error) {
      return styles.invalid;
    }
    return isFocused ? styles.focused : styles.blurred;
  };

  return (
    <FieldFrame label={label} required={required} hint={hint} error={error}>
      <BaseTextField
        {...inputProps}
        accessibilityLabel={label}
        dynamicFieldStyle={getUnderlineStyle}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
    </FieldFrame>
  );
};
