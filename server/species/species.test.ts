import {speciesCodeSchema} from '@tailspan/core/species/speciesCode';
import seedSpecies from './species.json';

const getSpecies = (code: string) =>
  seedSpecies.find(species => species.code === code)!;

test('every code is accepted by the API', () => {
  expect(
    seedSpecies.filter(({code}) => !speciesCodeSchema.isValidSync(code)),
  ).toEqual([]);
});

test.each([
  ['recordLengthMm', 'recordLengthSource'],
  ['recordWeightG', 'recordWeightSource'],
  ['girthRatio', 'girthRatioSource'],
])('%s is present exactly when %s is', (figureKey, sourceKey) => {
  expect(
    seedSpecies.filter(species => !species[figureKey] !== !species[sourceKey]),
  ).toEqual([]);
});

test('a published fork length is converted to total length', () => {
  expect(getSpecies('walleye').recordLengthMm).toBe(Math.round(1070 / 0.952));
});

test('a standard length with no ratio to convert it stays empty', () => {
  expect(getSpecies('murray-cod').recordLengthMm).toBeNull();
});
