import fc from 'fast-check';
import {MARKER_MODELS} from '../markers/markerModels';
import {productFormSchema} from './product';
import {generateSerial, parseSerial} from './serial';

const issuedSerials = fc
  .tuple(
    fc.constantFrom(...MARKER_MODELS),
    fc.array(fc.nat(31), {minLength: 5, maxLength: 5}),
  )
  .map(([model, digits]) => {
    const fractions = digits.map(digit => digit / 32);
    return {model, serial: generateSerial(model, () => fractions.pop()!)};
  });

test('an issued serial parses to its model', () => {
  fc.assert(
    fc.property(issuedSerials, issued => {
      expect(parseSerial(issued.serial)).toEqual(issued);
    }),
  );
});

test('case, spaces, dashes and look-alike letters make no difference', () => {
  fc.assert(
    fc.property(
      issuedSerials,
      fc.constantFrom('', ' ', ' – '),
      (issued, separator) => {
        const typedText = issued.serial
          .toLowerCase()
          .replaceAll('-', separator)
          .replaceAll('0', 'o')
          .replaceAll('1', 'l');
        expect(parseSerial(` ${typedText} `)).toEqual(issued);
      },
    ),
  );
});

test('any single wrong character is detected', () => {
  fc.assert(
    fc.property(
      issuedSerials,
      fc.nat(8),
      fc.constantFrom(...'0123456789ABCDEFGHJKMNPQRSTVWXYZ'),
      ({serial}, index, character) => {
        const characters = [...serial.replaceAll('-', '')];
        fc.pre(characters[index] !== character);
        expect(
          parseSerial(characters.with(index, character).join('')),
        ).toBeNull();
      },
    ),
    {numRuns: 2000},
  );
});

test('the form names a serial of the other marker type', () => {
  const form = {type: 'ball', serial: generateSerial('bar')};
  expect(() => productFormSchema.validateSync(form)).toThrow(
    'serial_of_other_type',
  );
});
