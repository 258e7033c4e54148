import {type AnySchema, type InferType, ValidationError} from 'yup';

const MAX_NESTING_DEPTH = 8;
const MAX_VALUE_COUNT = 10_000;
const MAX_MESSAGE_LENGTH = 120;
const MAX_FIELD_ERROR_COUNT = 20;

// PostgreSQL stores neither NUL nor, in JSON, an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/gu;

export class InvalidInputError extends Error {
  constructor(readonly fieldErrors: Record<string, string>) {
    super(
      Object.entries(fieldErrors)
        .map(([path, message]) => `${path}: ${message}`)
        .join('; '),
    );
  }
}

const isContainer = (value: unknown): value is object =>
  typeof value === 'object' && value !== null;

/** Yup checks every element before an array's length, so a long array would block the thread. */
const assertSizeAllowed = (input: unknown): void => {
  let valueCount = 0;
  let level = [input];
  for (let depth = 0; level.length > 0; depth++) {
    valueCount += level.length;
    if (depth > MAX_NESTING_DEPTH) {
      throw new InvalidInputError({input: 'too_deeply_nested'});
    }
    if (valueCount > MAX_VALUE_COUNT) {
      throw new InvalidInputError({input: 'too_many_values'});
    }
    level = level.filter(isContainer).flatMap(Object.values);
  }
};

/** Cleans text rather than refusing it, since a refused note would hold back its catch. */
const removeUnstorableCharacters = (value: unknown): unknown => {
  if (typeof value === 'string') {
    return value.replace(UNSTORABLE_CHARACTER_PATTERN, '');
  }
  if (Array.isArray(value)) {
    return value.map(removeUnstorableCharacters);
  }
  if (isContainer(value)) {
    return Object.fromEntries(
      Object.entries(value).map(([key, child]) => [
        key,
        removeUnstorableCharacters(child),
      ]),
    );
  }
  return value;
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

/** Casts untrusted JSON to the schema, without unknown keys, or throws InvalidInputError. */
export const parseInput = <TSchema extends AnySchema>(
  schema: TSchema,
  input: unknown,
): InferType<TSchema> => {
  assertSizeAllowed(input);
  const cleanInput = removeUnstorableCharacters(input);
  try {
    return schema.validateSync(cleanInput, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    throw new InvalidInputError(getFieldErrors(error));
  }
};
