import {DiskFullError} from '../device/files';
import {createResponseError, toApiFailure} from './apiError';

test.each([
  [400, 'refusal'],
  [404, 'refusal'],
  [413, 'refusal'],
  [401, 'unauthorized'],
  [408, 'transient'],
  [429, 'transient'],
  [500, 'transient'],
  [503, 'transient'],
])('classifies status %i as %s', (statusCode, expectedKind) => {
  expect(createResponseError(statusCode, '').kind).toBe(expectedKind);
});

test('keeps the code and message of an API error body', () => {
  const body = {
    statusCode: 409,
    code: 'contest_closed',
    message: 'Contest closed',
  };
  expect(toApiFailure(createResponseError(409, body))).toMatchObject(body);
});

test('classifies a local error as transient, so that its item is kept', () => {
  expect(toApiFailure(new Error('database is locked')).kind).toBe('transient');
});

test('keeps the code of a full disk, so that a failed sync can name it', () => {
  expect(toApiFailure(new DiskFullError()).code).toBe('disk_full');
});
