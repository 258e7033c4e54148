import type {UnitSystem} from './unitSystem';

export const MM_PER_INCH = 25.4;
export const GRAMS_PER_POUND = 453.59237;
const OUNCES_PER_POUND = 16;
const METRES_PER_FOOT = 0.3048;
const METRES_PER_MILE = 1609.344;
const HPA_PER_INCH_OF_MERCURY = 33.8639;
const SECONDS_PER_HOUR = 3600;

export type Unit =
  | 'centimetre'
  | 'inch'
  | 'gram'
  | 'kilogram'
  | 'ounce'
  | 'pound'
  | 'metre'
  | 'kilometre'
  | 'foot'
  | 'mile'
  | 'celsius'
  | 'fahrenheit'
  | 'kilometrePerHour'
  | 'milePerHour'
  | 'hectopascal'
  | 'inchOfMercury';

/** A stored value converted for display and rounded to fractionDigits. */
export interface Quantity {
  value: number;
  unit: Unit;
  fractionDigits: number;
  /** True when the stored value is below the display resolution, and value is that resolution. */
  isUpperBound?: boolean;
}

const createQuantity = (
  value: number,
  unit: Unit,
  fractionDigits: number,
): Quantity => ({
  // Adding 0 turns -0 into 0, which would otherwise be formatted with a sign.
  value: Number(value.toFixed(fractionDigits)) + 0,
  unit,
  fractionDigits,
});

const replaceZeroWithUpperBound = (quantity: Quantity): Quantity =>
  quantity.value > 0
    ? quantity
    : {
        ...quantity,
        value: 1 / 10 ** quantity.fractionDigits,
        isUpperBound: true,
      };

export const convertLength = (
  lengthMm: number,
  system: UnitSystem,
): Quantity =>
  system === 'metric'
    ? createQuantity(lengthMm / 10, 'centimetre', 1)
    : createQuantity(lengthMm / MM_PER_INCH, 'inch', 1);

/** Rounds up, so that the displayed interval contains the computed one. */
export const convertTolerance = (
  toleranceMm: number,
  system: UnitSystem,
): Quantity => {
  const stepMm = system === 'metric' ? 1 : MM_PER_INCH / 10;
  return convertLength(Math.ceil(toleranceMm / stepMm) * stepMm, system);
};

export const convertWeight = (
  weightG: number,
  system: UnitSystem,
): Quantity => {
  if (system === 'metric') {
    const grams = createQuantity(weightG, 'gram', 0);
    return grams.value < 1000
      ? replaceZeroWithUpperBound(grams)
      : createQuantity(weightG / 1000, 'kilogram', 2);
  }
  const weightLb = weightG / GRAMS_PER_POUND;
  const ounces = createQuantity(weightLb * OUNCES_PER_POUND, 'ounce', 1);
  return ounces.value < OUNCES_PER_POUND
    ? replaceZeroWithUpperBound(ounces)
    : createQuantity(weightLb, 'pound', 2);
};

export const convertElevation = (
  elevationM: number,
  system: UnitSystem,
): Quantity =>
  system === 'metric'
    ? createQuantity(elevationM, 'metre', 0)
    : createQuantity(elevationM / METRES_PER_FOOT, 'foot', 0);

/** Uses metres or feet below 1,000 of them, and kilometres or miles from there. */
export const convertDistance = (
  distanceM: number,
  system: UnitSystem,
): Quantity => {
  const shortDistance = convertElevation(distanceM, system);
  if (shortDistance.value < 1000) {
    return shortDistance;
  }
  return system === 'metric'
    ? createQuantity(distanceM / 1000, 'kilometre', 2)
    : createQuantity(distanceM / METRES_PER_MILE, 'mile', 2);
};

export const convertTemperature = (
  temperatureC: number,
  system: UnitSystem,
): Quantity =>
  system === 'metric'
    ? createQuantity(temperatureC, 'celsius', 0)
    : createQuantity(temperatureC * 1.8 + 32, 'fahrenheit', 0);

export const convertSpeed = (
  metresPerSecond: number,
  system: UnitSystem,
): Quantity => {
  const metresPerHour = metresPerSecond * SECONDS_PER_HOUR;
  return system === 'metric'
    ? createQuantity(metresPerHour / 1000, 'kilometrePerHour', 0)
    : createQuantity(metresPerHour / METRES_PER_MILE, 'milePerHour', 0);
};

export const convertPressure = (
  pressureHpa: number,
  system: UnitSystem,
): Quantity =>
  system === 'metric'
    ? createQuantity(pressureHpa, 'hectopascal', 0)
    : createQuantity(pressureHpa / HPA_PER_INCH_OF_MERCURY, 'inchOfMercury', 2);
