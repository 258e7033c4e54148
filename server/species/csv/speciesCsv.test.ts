import fc from 'fast-check';
import seedSpecies from '../species.json';
import {formatSpeciesCsv, parseSpeciesCsv} from './speciesCsv';

const HEADER =
  'code;common_name;scientific_name;record_length_mm;record_length_source;record_weight_g;record_weight_source;girth_ratio;girth_ratio_source';
const ROW =
  'northern-pike;Northern pike;Esox lucius;1500;Club;28400;Club;2.65;Tape';
const SHEET = `${HEADER}\n${ROW}`;

const PIKE = {
  code: 'northern-pike',
  commonName: 'Northern pike',
  scientificName: 'Esox lucius',
  recordLengthMm: 1500,
  recordLengthSource: 'Club',
  recordWeightG: 28400,
  recordWeightSource: 'Club',
  girthRatio: 2.65,
  girthRatioSource: 'Tape',
};

const reverseCells = (line: string) => line.split(';').reverse().join(';');

test('an export reads back unchanged', () => {
  expect(parseSpeciesCsv(formatSpeciesCsv(seedSpecies))).toEqual(seedSpecies);
});

test('text that resembles a formula reads back unchanged', () => {
  const table = [{...PIKE, recordLengthSource: '@club, "2026"; p. 4'}];

  expect(parseSpeciesCsv(formatSpeciesCsv(table))).toEqual(table);
});

test.each([
  ['commas', SHEET.replaceAll(';', ',')],
  ['tabs', SHEET.replaceAll(';', '\t')],
  ['decimal commas', SHEET.replace('2.65', '2,65')],
  ['title rows', `sep=;\r\nRecords, 2027;;;\r\n\r\n${SHEET}`],
  ['blank rows', `${HEADER}\n\n${ROW}\n;;;;;;;;\n`],
  [
    'upper case',
    SHEET.toUpperCase().replaceAll('CLUB', 'Club').replace('TAPE', 'Tape'),
  ],
  [
    'spelled-out headings',
    SHEET.replace('record_length_mm', 'Record length (mm)'),
  ],
  ['padded cells', SHEET.replaceAll(';', '\u00a0; ')],
  ['reordered columns', `${reverseCells(HEADER)}\n${reverseCells(ROW)}`],
  ['an extra column', `${HEADER};remarks\n${ROW};checked`],
  ['a unit after a figure', SHEET.replace('1500', '1 500 mm')],
  ['scientific notation', SHEET.replace('28400', '2.84E+04')],
  ['an empty code', SHEET.replace('northern-pike', '')],
])('reads a sheet with %s', (_title, text) => {
  expect(parseSpeciesCsv(text)).toEqual([PIKE]);
});

test("reads any figure in a spreadsheet's regional format", () => {
  fc.assert(
    fc.property(
      fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'es-ES'),
      fc.integer({min: 1000, max: 900_000_000}),
      (locale, weightMg) => {
        const weightG = weightMg / 1000;
        const text = SHEET.replace(
          '2.65',
          (2.65).toLocaleString(locale),
        ).replace('28400', weightG.toLocaleString(locale));

        expect(parseSpeciesCsv(text)[0].recordWeightG).toBe(weightG);
      },
    ),
  );
});

test.each(
  [
    [
      SHEET.replace('1500', '1,5'),
      'Row 2: record_length_mm "1,5" is not a number from 50 to 20000',
    ],
    [
      SHEET.replace('1500', '150 cm'),
      'Row 2: record_length_mm "150 cm" is not a number',
    ],
    [
      SHEET.replace('28400', '28,400').replace('2.65', ''),
      'Row 2: record_weight_g "28,400" is ambiguous; write 28400 or 28.4',
    ],
    [SHEET.replace('Tape', ''), 'Row 2: girth_ratio_source is empty'],
    [SHEET.replace('Northern pike', ''), 'Row 2: common_name is empty'],
    [SHEET.replace('northern-pike', 'щука'), 'Row 2: code "щука" must be'],
    [SHEET.replace(/[;.]/g, ','), 'Row 2: more cells than the header'],
    [
      `${SHEET}\n${ROW.toUpperCase()}`,
      'Row 3: code northern-pike is also in row 2',
    ],
    [
      SHEET.replace('length_mm', 'length_cm'),
      'Row 1: column record_length_mm is missing',
    ],
    [`${HEADER};Code\n${ROW}`, 'Row 1: column code appears more than once'],
    [HEADER, 'No species below the header row'],
    [ROW, 'No header row'],
  ].map(([text, message]) => ({text, message})),
)('refuses with: $message', ({text, message}) => {
  expect(() => parseSpeciesCsv(text)).toThrow(message);
});

test('names every faulty row as a spreadsheet numbers it', () => {
  const lines = ['"Title on\ntwo lines"', '', HEADER, 'asp', ROW, 'bleak'];

  expect(() => parseSpeciesCsv(lines.join('\n'))).toThrow(
    /^Row 4: .*\nRow 6: .*$/,
  );
});
