import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/mobile';
import {string} from 'yup';

/**
 * Returns the E.164 form of a mobile number, or null. A number without a calling
 * code is read as one of countryCode. Landline, premium-rate and satellite numbers
 * are refused: they cannot receive a code, or are the targets of toll fraud.
 */
export const normalizePhoneNumber = (
  text: string,
  countryCode = '',
): string | null => {
  const phoneNumber = parsePhoneNumberFromString(
    text,
    isSupportedCountry(countryCode) ? countryCode : undefined,
  );
  if (
    !phoneNumber?.isValid() ||
    phoneNumber.isNonGeographic() ||
    phoneNumber.ext
  ) {
    return null;
  }
  return phoneNumber.number;
};

/** Formats an E.164 number for display, as `+1 612 555 0142`. */
export const formatPhoneNumber = (phone: string): string =>
  parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;

/** The schema casts a valid number to E.164. */
export const createPhoneSchema = (countryCode?: string) =>
  string()
    .trim()
    .transform(
      (text: string) =>
        text && (normalizePhoneNumber(text, countryCode) ?? text),
    )
    .required('required')
    .test(
      'mobile-number',
      'invalid_phone',
      text => !text || normalizePhoneNumber(text) === text,
    );
