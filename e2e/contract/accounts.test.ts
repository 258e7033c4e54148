import {createTestContest} from '../../dev/contests/testContest';
import {downloadExport} from '../../dev/accounts/readExport';
import {linkNewPhone, linkPhone} from '../../dev/accounts/testMethods';
import {uploadSampleTrip} from '../../dev/replay/sampleTrip';
import {createPlainJpeg, signInAngler} from '../../dev/server/testAngler';
import {describeContract} from './describeContract';

describeContract(api => {
  describe('the export', () => {
    test('has a row for a catch, with its size, local time and exact coordinates', async () => {
      const angler = await signInAngler(api);
      const {id, weightEstG} = await angler.uploadCatch({
        result: {speciesCode: 'largemouth-bass', lengthMm: 508},
        capturedAt: '2026-06-02T01:30:00Z',
        utcOffsetMinutes: -300,
        lat: -33.86785,
        lon: -70.12345,
      });

      const {catchRows} = await downloadExport(angler);

      expect(catchRows).toMatchObject([
        {
          id,
          local_time: '2026-06-01 20:30',
          species: 'Largemouth bass',
          length_mm: '508',
          length_in: '20',
          estimated_weight_g: String(weightEstG),
          latitude: '-33.86785',
          longitude: '-70.12345',
        },
      ]);
    });

    test('has the files that a row names', async () => {
      const angler = await signInAngler(api);
      const media = await createPlainJpeg();
      await angler.uploadCatch({media});

      const {catchRows, files} = await downloadExport(angler);

      expect(files[catchRows[0].original_file]).toEqual(media);
      expect(files[catchRows[0].measured_file].length).toBeGreaterThan(0);
    });

    test('keeps a note from becoming a spreadsheet formula', async () => {
      const angler = await signInAngler(api);
      const notes = '=HYPERLINK("x"), café\nsecond line';
      await angler.uploadCatch({notes});

      const {catchRows} = await downloadExport(angler);

      expect(catchRows).toMatchObject([{notes: `'${notes}`}]);
    });

    test('has every point of a trip as GPX', async () => {
      const angler = await signInAngler(api);
      const {points} = await uploadSampleTrip(angler.api);

      const {files} = await downloadExport(angler);

      const gpxName = Object.keys(files).find(name => name.endsWith('.gpx'));
      expect(String(files[gpxName]).match(/<trkpt /g)).toHaveLength(
        points.length,
      );
    });

    test('has the account and its markers', async () => {
      const angler = await signInAngler(api);
      const {serial} = await angler.registerProduct();

      const {files} = await downloadExport(angler);

      expect(JSON.parse(String(files['account.json']))).toMatchObject({
        emails: [angler.email],
        products: [{serial}],
      });
    });

    test('has nothing of another angler', async () => {
      const otherAngler = await signInAngler(api);
      await otherAngler.uploadCatch();
      await uploadSampleTrip(otherAngler.api);

      const {catchRows, files} = await downloadExport(await signInAngler(api));

      expect(Object.keys(files)).toEqual(['account.json', 'catches.csv']);
      expect(catchRows).toEqual([]);
    });
  });

  describe('deleting the account', () => {
    test('ends its session on another phone', async () => {
      const angler = await signInAngler(api);
      const secondPhone = await signInAngler(api, {email: angler.email});

      const {status} = await angler.api.delete('/account');

      expect(status).toBe(204);
      expect((await secondPhone.api.get('/account')).status).toBe(401);
    });

    test('frees its email for a new, empty account', async () => {
      const angler = await signInAngler(api);
      await angler.uploadCatch();
      await angler.api.delete('/account');

      const newAngler = await signInAngler(api, {email: angler.email});

      expect(newAngler.id).not.toBe(angler.id);
      expect((await newAngler.api.get('/catches')).data.items).toEqual([]);
    });

    test('frees its phone number', async () => {
      const angler = await signInAngler(api);
      const phone = await linkNewPhone(api, angler);
      await angler.api.delete('/account');

      const {data} = await linkPhone(api, await signInAngler(api), phone);

      expect(data.phone).toBe(phone);
    });

    test('stops its media URLs at once', async () => {
      const angler = await signInAngler(api);
      const {media} = await angler.uploadCatch();

      await angler.api.delete('/account');

      expect((await fetch(media.originalUrl)).ok).toBe(false);
    });

    test('passes its contest to the earliest member', async () => {
      const [organizer, earliest, latest] = await Promise.all(
        ['Ann', 'Bob', 'Cy'].map(displayName =>
          signInAngler(api, {displayName}),
        ),
      );
      const contest = await createTestContest(organizer, [earliest, latest]);
      await contest.addEntry(organizer, {lengthMm: 500});
      await contest.addEntry(latest, {lengthMm: 400});

      await organizer.api.delete('/account');

      expect((await earliest.api.get(contest.path)).data.role).toBe(
        'organizer',
      );
      expect(await contest.getScores(latest)).toEqual([['Cy', 400]]);
    });
  });
});
