import fc from 'fast-check';
import examples from 'libphonenumber-js/mobile/examples';
import {getCountries, getExampleNumber} from 'libphonenumber-js/mobile';
import {
  createPhoneSchema,
  formatPhoneNumber,
  normalizePhoneNumber,
} from './phoneNumber';

test.each([
  ['(612) 555-0142', 'US', '+16125550142'],
  ['1.612.555.0142', 'CA', '+16125550142'],
  ['07400 123456', 'GB', '+447400123456'],
  ['+44 (0)7400 123456', 'US', '+447400123456'],
  ['0044 7400 123456', 'ES', '+447400123456'],
  ['011 15 2345 6789', 'AR', '+5491123456789'],
  ['０９０-１２３４-５６７８', 'JP', '+819012345678'],
  // iOS wraps a number copied from Contacts in direction marks.
  ['\u202a+1 612\u2011555\u20110142\u202c', '419', '+16125550142'],
])('%s typed in %s is %s', (text, countryCode, expected) => {
  expect(normalizePhoneNumber(text, countryCode)).toBe(expected);
});

test.each([
  ['too short', '+1 612 555'],
  ['without a calling code or region', '612 555 0142'],
  ['a landline', '+44 20 7946 0000'],
  ['premium-rate', '+1 900 555 1234'],
  ['a satellite phone', '+881 6 1234 5678'],
  ['followed by an extension', '+1 612 555 0142 x12'],
])('a number that is %s is refused', (_description, text) => {
  expect(() => createPhoneSchema().validateSync(text)).toThrow('invalid_phone');
});

test('the displayed form of every country’s number reads back as that number', () => {
  const phones = getCountries().map(
    country => getExampleNumber(country, examples).number,
  );

  expect(
    phones.map(phone => normalizePhoneNumber(formatPhoneNumber(phone))),
  ).toEqual(phones);
});

test('whatever surrounds a number, the result is one E.164 number or null', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (prefix, suffix) => {
      const phone = normalizePhoneNumber(`${prefix}+16125550142${suffix}`);
      return phone === null || /^\+\d{7,15}$/.test(phone);
    }),
  );
});
