/** The status and message of every error code of the science routes. */
export const SCIENCE_ERRORS = {
  consent_required: {
    statusCode: 403,
    message: 'Consent must have been granted from capturedAt until now',
  },
  catch_not_shareable: {
    statusCode: 409,
    message:
      'The catch must be saved and measured, with a species and a location',
  },
  secret_out_of_sequence: {
    statusCode: 409,
    message: 'secretHash is in use, or previousSecretHash is not',
  },
  organization_key_invalid: {
    statusCode: 401,
    message: "The bearer token is not an organization's current key",
  },
};

export type ScienceErrorCode = keyof typeof SCIENCE_ERRORS;
