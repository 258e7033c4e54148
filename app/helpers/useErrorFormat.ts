import {useField} from 'formik';
import {useCallback} from 'react';
import {useIntl, type MessageDescriptor} from 'react-intl';
import {errorMessages} from '../i18n/errorMessages';

/** Messages keyed by API error code or validation code. */
export type ErrorMessages = Partial<Record<string, MessageDescriptor>>;

const sharedMessages: ErrorMessages = errorMessages;

const findMessage = (code: string, featureMessages?: ErrorMessages) =>
  featureMessages?.[code] ?? sharedMessages[code];

const findErrorMessage = (error: unknown, featureMessages?: ErrorMessages) => {
  // Read structurally, because RTK Query and the outbox store errors as plain objects.
  const {code = '', kind = ''}: {code?: string; kind?: string} = error ?? {};
  return (
    findMessage(code, featureMessages) ?? findMessage(kind, featureMessages)
  );
};

/**
 * Returns a function that translates any thrown value by its code, then by its kind.
 * featureMessages take precedence over the shared messages; the key `unknown` is the fallback.
 */
export const useErrorFormat = (featureMessages?: ErrorMessages) => {
  const intl = useIntl();
  return useCallback(
    (error: unknown): string =>
      intl.formatMessage(
        findErrorMessage(error, featureMessages) ??
          featureMessages?.unknown ??
          errorMessages.unknown,
      ),
    [intl, featureMessages],
  );
};

/** Returns the translated validation error of a Formik field once it has been touched. */
export const useFieldError = (
  name: string,
  featureMessages?: ErrorMessages,
): string | undefined => {
  const intl = useIntl();
  const [, {touched, error}] = useField(name);
  return touched && error
    ? intl.formatMessage(
        findMessage(error, featureMessages) ?? errorMessages.invalid_value,
      )
    : undefined;
};
