import {useField} from 'formik';
import {useFieldError, type ErrorMessages} from '../../helpers/useErrorFormat';
import {TextInput, type TextInputProps} from './TextInput';

interface TextFieldProps extends Omit<
  TextInputProps,
  'value' | 'onChangeText' | 'onBlur' | 'error'
> {
  name: string;
  /** Translations of this field's validation codes, in addition to the shared ones. */
  errorMessages?: ErrorMessages;
}

/** A TextInput bound to the enclosing Formik form. */
export const TextField = ({
  name,
  errorMessages,
  ...inputProps
}: TextFieldProps) => {
  const [{value}, , {setValue, setTouched}] = useField<string>(name);
  const error = useFieldError(name, errorMessages);
  return (
    <TextInput
      {...inputProps}
      value={value}
      error={error}
      onChangeText={text => setValue(text)}
      onBlur={() => setTouched(true)}
    />
  );
};
