import {getEditedFields, getMeasuredFields, needsSpecies} from './catchRules';

const GIRTH_RATIOS = {'largemouth-bass': 2.4, bluegill: 2};
const getGirthRatio = code => GIRTH_RATIOS[code];
const UNEDITED = {speciesCode: null, speciesEditedByUser: false};
const MEASURED = {lengthMm: 500, depthMm: 125, lat: 44.91, lon: -93.21};

const createFish = (confidence: number): any => ({
  ...MEASURED,
  species: [{code: 'largemouth-bass', confidence}],
});

test('a confidence of 0.6 selects the first candidate and its girth ratio', () => {
  expect(
    getMeasuredFields(UNEDITED, createFish(0.6), getGirthRatio),
  ).toMatchObject({
    speciesCode: 'largemouth-bass',
    girthMm: 300,
    weightEstG: 1557,
  });
});

test('a confidence under 0.6 leaves the species to the angler', () => {
  const fields = getMeasuredFields(UNEDITED, createFish(0.59), getGirthRatio);
  expect(needsSpecies({...UNEDITED, ...fields})).toBe(true);
});

test('a species chosen before the measurement is kept', () => {
  const chosen = {speciesCode: 'bluegill', speciesEditedByUser: true};
  expect(
    getMeasuredFields(chosen, createFish(0.99), getGirthRatio),
  ).toMatchObject({speciesCode: 'bluegill', girthMm: 250});
});

test('"Unknown" uses the default girth ratio', () => {
  expect(
    getEditedFields(MEASURED, {speciesCode: null}, getGirthRatio),
  ).toMatchObject({girthMm: 307.5, speciesEditedByUser: true});
});

test('an edit sets only the fields that it names', () => {
  expect(getEditedFields(MEASURED, {notes: ''}, getGirthRatio)).toEqual({
    notes: '',
  });
});

test('moving the pin within its weather cell keeps the weather', () => {
  const location = {lat: 44.92, lon: -93.22};
  expect(getEditedFields(MEASURED, location, getGirthRatio)).toEqual(location);
});

test('moving the pin to another weather cell clears the weather', () => {
  const location = {lat: 46.5, lon: -93.22};
  expect(getEditedFields(MEASURED, location, getGirthRatio).weather).toBeNull();
});
