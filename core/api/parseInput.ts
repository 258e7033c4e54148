import {type Schema, ValidationError} from 'yup';

const MAX_NESTING_DEPTH = 8;
const MAX_MESSAGE_LENGTH = 120;
const MAX_FIELD_ERROR_COUNT = 20;

// PostgreSQL stores neither NUL nor, in JSON, an unpaired surrogate.
const UNPAIRED_SURROGATE_PATTERN = /[\ud800-\udfff]/u;

export class InvalidInputError extends Error {
  constructor(readonly fieldErrors: Record<string, string>) {
    super(
      Object.entries(fieldErrors)
        .map(([path, message]) => `${path}: ${message}`)
        .join('; '),
    );
  }
}

const assertStorable = (value: unknown, depth: number): void => {
  if (typeof value === 'string') {
    if (value.includes('\0') || UNPAIRED_SURROGATE_PATTERN.test(value)) {
      throw new InvalidInputError({input: 'invalid_character'});
    }
  } else if (typeof value === 'object' && value !== null) {
    if (depth >= MAX_NESTING_DEPTH) {
      throw new InvalidInputError({input: 'too_deeply_nested'});
    }
    Object.values(value).forEach(child => assertStorable(child, depth + 1));
  }
};

const getFieldErrors = (error: unknown): Record<string, string> => {
  // Yup's transforms, such as trim(), throw a TypeError on a non-string value.
  if (!ValidationError.isError(error)) {
    return {input: 'invalid_type'};
  }
  const fieldErrors: Record<string, string> = {};
  for (const failure of error.inner.slice(0, MAX_FIELD_ERROR_COUNT)) {
    fieldErrors[failure.path || 'input'] ??=
      failure.type === 'typeError'
        ? 'invalid_type'
        : failure.message.slice(0, MAX_MESSAGE_LENGTH);
  }
  return fieldErrors;
};

/** Casts untrusted input to the schema, without unknown keys, or throws InvalidInputError. */
export const parseInput = <TValue>(
  schema: Schema<TValue>,
  input: unknown,
): TValue => {
  assertStorable(input, 0);
  try {
    return schema.validateSync(input, {abortEarly: false, stripUnknown: true});
  } catch (error) {
    throw new InvalidInputError(getFieldErrors(error));
  }
};
