import {useState} from 'react';
import {type ErrorMessages, useErrorFormat} from '../../helpers/useErrorFormat';
import {Banner} from '../Banner';

/** Wraps a Formik submit handler, and returns a banner that shows why it last failed. */
export const useFormSubmit = <Values,>(
  submitValues: (values: Values) => Promise<unknown>,
  featureMessages?: ErrorMessages,
) => {
  const formatError = useErrorFormat(featureMessages);
  const [errorText, setErrorText] = useState<string | null>(null);

  const onSubmit = async (values: Values) => {
    setErrorText(null);
    try {
      await submitValues(values);
    } catch (error) {
      setErrorText(formatError(error));
    }
  };

  const errorBanner =
    errorText === null ? null : <Banner tone="error" message={errorText} />;
  return {onSubmit, errorBanner};
};
