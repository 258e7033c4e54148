import {readdirSync} from 'node:fs';
import path from 'node:path';
import {
  isLiteralElement,
  isPluralElement,
  isPoundElement,
  isSelectElement,
  type MessageFormatElement,
  parse,
} from '@formatjs/icu-messageformat-parser';
import seededSpecies from '../../server/species/species.json';
import {catalogues, DEFAULT_LANGUAGE, SPECIES_NAMES} from './catalogues';

const MESSAGE_DIRECTORIES = ['components', 'i18n', 'navigation', 'views'];

const isMessageFile = (filePath: string) =>
  /messages\.ts$/i.test(filePath) && !filePath.endsWith('defineMessages.ts');

const listFiles = (directory: string) =>
  readdirSync(directory, {recursive: true}).map(name =>
    path.join(directory, name),
  );

const englishMessages = MESSAGE_DIRECTORIES.flatMap(name =>
  listFiles(path.join(__dirname, '..', name)),
)
  .filter(isMessageFile)
  .flatMap(filePath => Object.values(require(filePath)))
  .flatMap(messageGroup => Object.values(messageGroup));

/** Lists each argument with its type, and with its options other than plural categories, which vary by language. */
const listArguments = (elements: MessageFormatElement[]): string[] =>
  elements.flatMap(element => {
    if (isLiteralElement(element) || isPoundElement(element)) {
      return [];
    }
    const argument = `${element.value}:${element.type}`;
    if (!isPluralElement(element) && !isSelectElement(element)) {
      return [argument];
    }
    return Object.entries(element.options).flatMap(([key, option]) => [
      isSelectElement(element) || key.startsWith('=')
        ? `${argument}:${key}`
        : argument,
      ...listArguments(option.value),
    ]);
  });

const getPlaceholders = (message: string) =>
  new Set(listArguments(parse(message)));

test('no two messages share an id', () => {
  const ids = englishMessages.map(({id}) => id);

  expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
});

describe.each(
  Object.keys(catalogues).filter(language => language !== DEFAULT_LANGUAGE),
)('the %s catalogue', language => {
  const catalogue = catalogues[language];

  test('translates every message', () => {
    expect(englishMessages.filter(({id}) => !catalogue[id])).toEqual([]);
  });

  test('has no message that the app no longer defines', () => {
    const definedIds = new Set(englishMessages.map(({id}) => id));

    expect(Object.keys(catalogue).filter(id => !definedIds.has(id))).toEqual(
      [],
    );
  });

  test('keeps the placeholders of each message', () => {
    for (const {id, defaultMessage} of englishMessages) {
      expect({[id]: getPlaceholders(catalogue[id] ?? defaultMessage)}).toEqual({
        [id]: getPlaceholders(defaultMessage),
      });
    }
  });

  test('names exactly the seeded species', () => {
    expect(Object.keys(SPECIES_NAMES[language]).sort()).toEqual(
      seededSpecies.map(({code}) => code).sort(),
    );
  });

  test('gives no two species the same name', () => {
    const names = Object.values(SPECIES_NAMES[language]);

    expect([...new Set(names)]).toEqual(names);
  });
});
