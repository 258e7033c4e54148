import {rankSpecies} from './rankSpecies';

const createPrototype = (code, embedding) => ({
  code,
  scientificName: code,
  embedding,
});

const head = {
  logitScale: 20,
  unknownSimilarity: 0.5,
  prototypes: [
    createPrototype('bass', [1, 0, 0]),
    createPrototype('pike', [0, 1, 0]),
    createPrototype('perch', [0.6, 0.8, 0]),
    createPrototype('carp', [-1, 0, 0]),
  ],
};

test('returns the three nearest prototypes in order of similarity', () => {
  const codes = rankSpecies([1, 0, 0], head).map(({code}) => code);

  expect(codes).toEqual(['bass', 'perch', 'pike']);
});

test('gives high confidence to an embedding that matches one prototype', () => {
  expect(rankSpecies([1, 0, 0], head)[0].confidence).toBeGreaterThan(0.99);
});

test('gives low confidence to an embedding that is far from every prototype', () => {
  expect(rankSpecies([0.28, 0, 0.96], head)[0].confidence).toBeLessThan(0.05);
});
