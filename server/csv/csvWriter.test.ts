import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {parse} from 'csv-parse/sync';
import {createCsvStream, formatCsv} from './csvWriter';

const writeAndReadCell = value =>
  parse(formatCsv(['cell'], [{cell: value}]), {bom: true})[1][0];

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '  =1+1', '\tA'])(
  'the text %j cannot become a formula',
  text => {
    expect(writeAndReadCell(text)).toBe(`'${text}`);
  },
);

test('a negative number stays a number', () => {
  expect(writeAndReadCell(-93.25)).toBe('-93.25');
});

test('a semicolon cannot start a new cell', () => {
  expect(formatCsv(['cell'], [['a;=1+1']])).toContain('"a;=1+1"');
});

test('the stream writes the same bytes', async () => {
  const rows = [{name: 'Ñu, "big"', lengthMm: 512}];
  const columns = ['name', 'lengthMm'];
  const bytes = await buffer(
    Readable.from(rows).pipe(createCsvStream(columns)),
  );
  expect(bytes.toString()).toBe(formatCsv(columns, rows));
});
