import {deriveRecordValues, type RecordSource} from './scienceRecord';

const FISH: RecordSource = {
  status: 'measured',
  isSaved: true,
  speciesCode: 'bluegill',
  lengthMm: 214.9,
  girthMm: 205.1,
  capturedAt: '2027-06-01T02:30:00.000Z',
  utcOffsetMinutes: -300,
  lat: 45.0123,
  lon: -93.4567,
};

test('a record has rounded sizes, the local day and a grid cell, and nothing else', () => {
  expect(deriveRecordValues(FISH)).toStrictEqual({
    speciesCode: 'bluegill',
    lengthMm: 210,
    girthMm: 210,
    dateDay: '2027-05-31',
    gridCell: '45.0,-93.5',
  });
});

test('zero coordinates count as a location', () => {
  expect(deriveRecordValues({...FISH, lat: 0, lon: 0})?.gridCell).toBe(
    '0.0,0.0',
  );
});

test.each<Partial<RecordSource>>([
  {isSaved: false},
  {status: 'measuring'},
  {speciesCode: null},
  {lat: null, lon: null},
])('a catch with %j has no record', fields => {
  expect(deriveRecordValues({...FISH, ...fields})).toBeNull();
});
