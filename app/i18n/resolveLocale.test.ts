import {resolveLocale} from './resolveLocale';

test('the first supported language of the phone is used with its region', () => {
  expect(resolveLocale('system', ['ja-JP', 'en-GB'])).toEqual({
    language: 'en',
    locale: 'en-GB',
  });
});

test('a phone without a supported language gets English', () => {
  expect(resolveLocale('system', ['ja-JP'])).toEqual({
    language: 'en',
    locale: 'en',
  });
});

test("a chosen language overrides the phone's", () => {
  expect(resolveLocale('es', ['en-US', 'es-MX'])).toEqual({
    language: 'es',
    locale: 'es-MX',
  });
});
