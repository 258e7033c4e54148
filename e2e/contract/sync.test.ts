import {randomUUID} from 'node:crypto';
import {SYNC_PAGE_SIZE, type SyncPage} from '@tailspan/core/sync/sync';
import {signInAngler, type TestAngler} from '../../dev/server/testAngler';
import {describeContract} from './describeContract';

describeContract(api => {
  let angler: TestAngler;

  beforeEach(async () => {
    angler = await signInAngler(api);
  });

  const getPage = async (cursor?: string): Promise<SyncPage> =>
    (await angler.api.get('/sync', {params: {cursor}})).data;

  describe('the change feed', () => {
    test('starts with the account, its products and its catches', async () => {
      const {id, productId} = await angler.uploadCatch();

      expect((await getPage()).changes).toMatchObject([
        {kind: 'account', id: angler.id, record: {emails: [angler.email]}},
        {kind: 'product', id: productId, record: {knownSizeMm: 40}},
        {kind: 'catch', id, record: {status: 'measured'}},
      ]);
    });

    test('is empty when only another angler has changed something', async () => {
      const {cursor} = await getPage();

      await (await signInAngler(api)).uploadCatch();

      expect(await getPage(cursor)).toMatchObject({
        changes: [],
        cursor,
        hasMore: false,
      });
    });

    test('sends a record that changed twice once, in its last state', async () => {
      const {id} = await angler.uploadCatch();
      const {cursor} = await getPage();

      await angler.api.patch(`/catches/${id}`, {notes: 'First'});
      await angler.api.patch(`/catches/${id}`, {notes: 'Second'});

      expect((await getPage(cursor)).changes).toMatchObject([
        {id, record: {notes: 'Second'}},
      ]);
    });

    test('reports a deletion explicitly', async () => {
      const {id} = await angler.uploadCatch();
      const {cursor} = await getPage();

      await angler.api.delete(`/catches/${id}`);

      expect((await getPage(cursor)).changes).toEqual([
        {kind: 'catch', id, deleted: true},
      ]);
    });

    test('continues on a second page without a gap or a repeat', async () => {
      const {cursor} = await getPage();
      const ids = Array.from({length: SYNC_PAGE_SIZE + 1}, () => randomUUID());
      for (const id of ids) {
        await angler.api.delete(`/catches/${id}`);
      }

      const firstPage = await getPage(cursor);
      const secondPage = await getPage(firstPage.cursor);

      expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
      expect(
        [...firstPage.changes, ...secondPage.changes].map(({id}) => id),
      ).toEqual(ids);
    });

    test('refuses an invalid cursor', async () => {
      expect(await getPage('yesterday')).toMatchObject({
        statusCode: 400,
        code: 'invalid_request',
      });
    });

    test('names the version of the species table', async () => {
      const {data} = await angler.api.get('/species');

      expect((await getPage()).speciesVersion).toBe(data.version);
      expect(data.species).toContainEqual(
        expect.objectContaining({code: 'bluegill', commonName: 'Bluegill'}),
      );
    });
  });

  describe('products', () => {
    test('a repeated registration makes one product', async () => {
      const product = await angler.registerProduct('bar');

      await angler.api.post('/products', product);

      expect((await angler.api.get('/products')).data).toEqual([product]);
    });

    test('a mistyped serial is refused by field', async () => {
      const {data} = await angler.api.post('/products', {
        id: randomUUID(),
        type: 'ball',
        serial: 'B40-123',
      });

      expect(data.fieldErrors).toEqual({serial: 'invalid_serial'});
    });

    test('a removed product still measures a late upload', async () => {
      const {id: productId} = await angler.registerProduct();
      await angler.api.delete(`/products/${productId}`);

      const {status} = await angler.uploadCatch({productId});

      expect(status).toBe('measured');
      expect((await angler.api.get('/products')).data).toEqual([]);
    });
  });
});
