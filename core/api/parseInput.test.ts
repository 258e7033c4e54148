import fc from 'fast-check';
import {object, string} from 'yup';
import {catchUploadSchema} from '../catches/catchSchemas';
import {instantSchema} from './fields';
import {InvalidInputError, parseInput} from './parseInput';

const noteSchema = object({text: string().trim()});

test('removes keys that the schema does not declare', () => {
  expect(parseInput(noteSchema, {text: 'a', lengthMm: 900})).toEqual({
    text: 'a',
  });
});

test('accepts emoji', () => {
  expect(parseInput(noteSchema, {text: '🎣'})).toEqual({text: '🎣'});
});

test('removes NUL, which PostgreSQL cannot store', () => {
  expect(parseInput(noteSchema, {text: 'a\0b'})).toEqual({text: 'ab'});
});

test('removes half of an emoji that a length limit cut in two', () => {
  expect(parseInput(noteSchema, {text: 'a🎣'.slice(0, 2)})).toEqual({
    text: 'a',
  });
});

test('refuses deep nesting without overflowing the stack', () => {
  const text = JSON.parse('['.repeat(50_000) + ']'.repeat(50_000));
  expect(() => parseInput(noteSchema, {text})).toThrow('too_deeply_nested');
});

test('refuses a huge array before validating its elements', () => {
  const text = new Array(500_000).fill({});
  expect(() => parseInput(noteSchema, {text})).toThrow('too_many_values');
});

test('throws nothing but InvalidInputError, whatever the JSON', () => {
  const fieldNames = fc.constantFrom(
    ...Object.keys(catchUploadSchema.fields),
    'constructor',
  );
  fc.assert(
    fc.property(fc.dictionary(fieldNames, fc.jsonValue()), input => {
      expect(() => parseInput(catchUploadSchema, input)).toThrow(
        InvalidInputError,
      );
    }),
  );
});

test.each([
  '2027-06-01T12:00:00',
  '2027-13-01T12:00:00Z',
  '2027-02-30T12:00:00Z',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:00:00-12:00',
])('%s is not a valid instant', text => {
  expect(instantSchema.isValidSync(text)).toBe(false);
});
