import {normalizeBase32} from '../api/normalizeBase32';
import {MARKER_MODELS, type MarkerModel} from '../markers/markerModels';

// Crockford's base 32 leaves out I, L, O and U, which handwriting confuses.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const RANDOM_CHARACTER_COUNT = 5;
const SERIAL_PATTERN = new RegExp(`^[${ALPHABET}]{9}$`);

const PREFIXES: Record<MarkerModel, string> = {
  bar: 'BAR',
  ball40: 'B40',
  ball67: 'B67',
};

export interface ParsedSerial {
  /** The canonical form, such as `B40-7K2-M9X`. */
  serial: string;
  model: MarkerModel;
}

/** Luhn mod 32, which detects every single wrong character. */
const getCheckCharacter = (payload: string): string => {
  const base = ALPHABET.length;
  const sum = [...payload].reverse().reduce((total, character, index) => {
    const addend = ALPHABET.indexOf(character) * (index % 2 === 0 ? 2 : 1);
    return total + Math.floor(addend / base) + (addend % base);
  }, 0);
  return ALPHABET[(base - (sum % base)) % base];
};

const formatSerial = (characters: string): string =>
  [0, 3, 6].map(start => characters.slice(start, start + 3)).join('-');

/** Issues a serial on the phone, so that it needs no connection. A serial is not a secret. */
export const generateSerial = (
  model: MarkerModel,
  getRandom: () => number = Math.random,
): string => {
  const randomCharacters = Array.from(
    {length: RANDOM_CHARACTER_COUNT},
    () => ALPHABET[Math.floor(getRandom() * ALPHABET.length)],
  );
  const payload = PREFIXES[model] + randomCharacters.join('');
  return formatSerial(payload + getCheckCharacter(payload));
};

/** Ignores case, spaces and dashes, and reads O as 0 and I or L as 1. Returns null if invalid. */
export const parseSerial = (text: string): ParsedSerial | null => {
  const characters = normalizeBase32(text);
  const model = MARKER_MODELS.find(candidate =>
    characters.startsWith(PREFIXES[candidate]),
  );
  const isValid =
    SERIAL_PATTERN.test(characters) &&
    characters.endsWith(getCheckCharacter(characters.slice(0, -1)));
  return model && isValid ? {serial: formatSerial(characters), model} : null;
};
