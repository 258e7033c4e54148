import {MAX_SECRETS_PER_REQUEST} from '@tailspan/core/science/recordRequests';
import {hashSecret} from '@tailspan/core/science/withdrawalToken';
import {
  generateSecret,
  postRecord,
  setConsent,
  shareNewCatch,
  uploadLocatedCatch,
} from '../../dev/science/testSharing';
import {
  createApiClient,
  signInAngler,
  type TestAngler,
} from '../../dev/server/testAngler';
import {describeContract} from './describeContract';

describeContract(api => {
  let angler: TestAngler;

  const findUsedHashes = async (...secretHashes: string[]) =>
    (
      await createApiClient(api.url).post('/science-records/lookup', {
        secretHashes,
      })
    ).data.usedHashes;

  const deleteRecords = (...secrets: string[]) =>
    createApiClient(api.url).delete('/science-records', {data: {secrets}});

  beforeEach(async () => {
    angler = await signInAngler(api);
  });

  test('consent is off by default', async () => {
    const {data} = await angler.api.get('/consent');

    expect(data).toEqual({granted: false, grantedAt: null, withdrawnAt: null});
  });

  test.each([{}, {granted: 'true'}, {granted: 1}])(
    '%j grants no consent',
    async body => {
      expect((await angler.api.put('/consent', body)).status).toBe(400);
    },
  );

  test('a repeated grant keeps its time', async () => {
    const consent = await setConsent(angler, true);

    expect(await setConsent(angler, true)).toEqual(consent);
  });

  test('a withdrawal reaches the sync feed', async () => {
    const {grantedAt} = await setConsent(angler, true);
    await setConsent(angler, false);

    expect((await angler.api.get('/sync')).data.changes).toContainEqual({
      kind: 'consent',
      id: angler.id,
      record: {granted: false, grantedAt, withdrawnAt: expect.any(String)},
    });
  });

  test('a record is refused without consent', async () => {
    const {id} = await uploadLocatedCatch(angler);

    expect((await postRecord(angler, id)).data).toMatchObject({
      statusCode: 403,
      code: 'consent_required',
    });
  });

  describe('with consent', () => {
    beforeEach(() => setConsent(angler, true));

    test('a catch that was captured before the grant is refused', async () => {
      const capturedAt = new Date(Date.now() - 600_000).toISOString();
      const {id} = await uploadLocatedCatch(angler, {capturedAt});

      expect((await postRecord(angler, id)).data.code).toBe('consent_required');
    });

    test.each([
      ['is not saved', {isSaved: false}],
      ['has no location', {lat: null, lon: null}],
      ['has no species', {result: {confidence: 0.45}}],
      ['failed', {result: {failReason: 'marker_not_found' as const}}],
    ])('a catch that %s is refused', async (_name, options) => {
      const {id} = await uploadLocatedCatch(angler, options);

      expect((await postRecord(angler, id)).data).toMatchObject({
        statusCode: 409,
        code: 'catch_not_shareable',
      });
    });

    test("another angler's catch is not found", async () => {
      const {id} = await uploadLocatedCatch(await signInAngler(api));

      expect((await postRecord(angler, id)).status).toBe(404);
    });

    test('the response names no record', async () => {
      const {id} = await uploadLocatedCatch(angler);

      expect((await postRecord(angler, id)).data).toEqual({isCreated: true});
    });

    test('a repeat under another secret creates nothing', async () => {
      const {catchId, secretHash} = await shareNewCatch(angler);
      const otherHash = hashSecret(generateSecret());

      const {data} = await postRecord(angler, catchId, {secretHash: otherHash});

      expect(data).toEqual({isCreated: false});
      expect(await findUsedHashes(secretHash, otherHash)).toEqual([secretHash]);
    });

    test('a hash cannot be used for two records', async () => {
      const {secretHash} = await shareNewCatch(angler);
      const {id} = await uploadLocatedCatch(angler);

      expect((await postRecord(angler, id, {secretHash})).data.code).toBe(
        'secret_out_of_sequence',
      );
    });

    test('a record is refused if the previous hash is not in use', async () => {
      const {id} = await uploadLocatedCatch(angler);
      const previousSecretHash = hashSecret(generateSecret());

      expect(
        (await postRecord(angler, id, {previousSecretHash})).data.code,
      ).toBe('secret_out_of_sequence');
    });

    test('a secret deletes its record without a session', async () => {
      const {secret, secretHash} = await shareNewCatch(angler);

      expect((await deleteRecords(secret, generateSecret())).data).toEqual({
        deletedCount: 1,
      });
      expect(await findUsedHashes(secretHash)).toEqual([]);
    });

    test('the stored hash does not delete its record', async () => {
      const {secretHash} = await shareNewCatch(angler);

      expect((await deleteRecords(secretHash)).data).toEqual({deletedCount: 0});
    });

    test('an empty list deletes nothing', async () => {
      await shareNewCatch(angler);

      expect((await deleteRecords()).data).toEqual({deletedCount: 0});
    });

    test('a late retry does not restore a deleted record', async () => {
      const {catchId, secret, secretHash} = await shareNewCatch(angler);
      await deleteRecords(secret);

      await postRecord(angler, catchId, {secretHash});

      expect(await findUsedHashes(secretHash)).toEqual([]);
    });
  });

  test('a deletion of too many secrets is refused', async () => {
    const secrets = Array(MAX_SECRETS_PER_REQUEST + 1).fill(generateSecret());

    expect((await deleteRecords(...secrets)).data.fieldErrors).toEqual({
      secrets: 'too_long',
    });
  });
});
