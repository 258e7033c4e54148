import type {Database} from '@nozbe/watermelondb';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {BehaviorSubject} from 'rxjs';
import {createMemoryDatabases} from '../../dev/headless-phone/memoryDatabases';
import {createPhoneStorage} from '../../dev/headless-phone/phoneStorage';
import {seedCatches} from '../../dev/headless-phone/seedCatches';
import {openDatabase} from '../database/openDatabase';
import {useCatch, useJournal} from './queryHooks';
import {SessionContext} from './SessionProvider';

const WAIT_OPTIONS = {timeout: 20_000};

let database: Database;

beforeEach(async () => {
  const {createDatabaseAdapter} = createMemoryDatabases(createPhoneStorage());
  database = await openDatabase(createDatabaseAdapter, 'test');
  await seedCatches(
    database,
    Array.from({length: 50}, (_, index) => ({id: `catch-${index}`})),
  );
});

const renderSignedIn = (
  useHook: (props: any) => any,
  initialProps: unknown,
) => {
  const session: any = {
    state: new BehaviorSubject({
      status: 'signedIn',
      context: {database, sync: {prioritizePicture: jest.fn()}},
    }),
  };
  const {result, rerender} = renderHook(useHook, {
    initialProps,
    wrapper: ({children}) => (
      <SessionContext value={session}>{children}</SessionContext>
    ),
  });
  const waitForData = (assertData: (data: any) => void) =>
    waitFor(() => assertData(result.current.data), WAIT_OPTIONS);
  return {result, rerender, waitForData};
};

const renderTwoJournalPages = async () => {
  const journal = renderSignedIn(useJournal, {});
  await journal.waitForData(page => expect(page.catches).toHaveLength(40));
  await act(async () => journal.result.current.loadMore());
  await journal.waitForData(page => expect(page.hasMore).toBe(false));
  return journal;
};

test('useJournal appends the next page', async () => {
  const {result} = await renderTwoJournalPages();
  expect(result.current.data.catches).toHaveLength(50);
});

test('useJournal returns to the first page when the filter changes', async () => {
  const {rerender, waitForData} = await renderTwoJournalPages();

  rerender({isMeasured: true});

  await waitForData(page => expect(page.catches).toHaveLength(40));
});

test('useCatch never returns the previous catch for a new id', async () => {
  const {result, rerender, waitForData} = renderSignedIn(useCatch, 'catch-1');
  await waitForData(({id}) => expect(id).toBe('catch-1'));

  rerender('catch-2');

  expect(result.current.data).toBeUndefined();
  await waitForData(({id}) => expect(id).toBe('catch-2'));
});

test('useCatch turns null when the catch is deleted', async () => {
  const {waitForData} = renderSignedIn(useCatch, 'catch-1');
  await waitForData(({id}) => expect(id).toBe('catch-1'));

  await act(() => seedCatches(database, [{id: 'catch-1', isDeleted: true}]));

  await waitForData(localCatch => expect(localCatch).toBeNull());
});
