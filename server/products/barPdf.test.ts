import {listBlackCells} from '@tailspan/core/markers/barLayout';
import {decodePDFRawStream, PDFDocument} from 'pdf-lib';
import {createBarPdf} from './barPdf';

const toMm = (points: number) => (points / 72) * 25.4;

const loadPage = async () =>
  (await PDFDocument.load(await createBarPdf('BAR-WWW-WWW', 'es'))).getPage(0);

/** Returns the scale and the subpath origins of the page's one filled path. */
const readFilledPath = (page: any) => {
  const content = Buffer.from(
    decodePDFRawStream(page.node.Contents().lookup(0)).decode(),
  ).toString();
  const operators = content
    .split('\nq\n')
    .find(part => part.includes('\nf\n'))!;
  const parseOperands = (operator: string) =>
    operators
      .split('\n')
      .filter(line => line.endsWith(` ${operator}`))
      .map(line => line.split(' ').slice(0, -1).map(Number));
  const [scaleX, , , scaleY] = parseOperands('cm').at(-1)!;
  return {scaleX, scaleY, origins: parseOperands('m')};
};

test('the page fits both A4 and Letter', async () => {
  const {width, height} = (await loadPage()).getSize();
  expect(toMm(width)).toBeLessThanOrEqual(279.4);
  expect(toMm(height)).toBeCloseTo(210);
});

test('the tags are drawn in true millimetres, unmirrored', async () => {
  const {scaleX, scaleY, origins} = readFilledPath(await loadPage());
  expect(toMm(scaleX)).toBeCloseTo(1, 6);
  expect(toMm(scaleY)).toBeCloseTo(-1, 6);
  expect(origins).toEqual(
    listBlackCells().map(cell => [cell.leftMm, cell.topMm]),
  );
});
