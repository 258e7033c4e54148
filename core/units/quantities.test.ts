import fc from 'fast-check';
import {
  convertDistance,
  convertElevation,
  convertLength,
  convertPressure,
  convertSpeed,
  convertTemperature,
  convertTolerance,
  convertWeight,
  MM_PER_INCH,
} from './quantities';
import {getDefaultUnitSystem, UNIT_SYSTEMS} from './unitSystem';

test.each([
  [convertLength, 500, 'metric', 50, 'centimetre'],
  [convertLength, 500, 'imperial', 19.7, 'inch'],
  [convertWeight, 1557, 'metric', 1.56, 'kilogram'],
  [convertWeight, 1557, 'imperial', 3.43, 'pound'],
  [convertWeight, 200, 'metric', 200, 'gram'],
  [convertWeight, 200, 'imperial', 7.1, 'ounce'],
  [convertDistance, 200, 'metric', 200, 'metre'],
  [convertDistance, 200, 'imperial', 656, 'foot'],
  [convertDistance, 5000, 'metric', 5, 'kilometre'],
  [convertDistance, 5000, 'imperial', 3.11, 'mile'],
  [convertElevation, 1500, 'imperial', 4921, 'foot'],
  [convertTemperature, 20, 'imperial', 68, 'fahrenheit'],
  [convertSpeed, 10, 'metric', 36, 'kilometrePerHour'],
  [convertSpeed, 10, 'imperial', 22, 'milePerHour'],
  [convertPressure, 1013.25, 'imperial', 29.92, 'inchOfMercury'],
] as const)('%p(%d, %s) is %d %s', (convert, input, system, value, unit) => {
  expect(convert(input, system)).toMatchObject({value, unit});
});

test('no weight is displayed as zero', () => {
  fc.assert(
    fc.property(
      fc.double({min: 0, max: 1e6, noNaN: true}),
      fc.constantFrom(...UNIT_SYSTEMS),
      (weightG, system) => convertWeight(weightG, system).value > 0,
    ),
  );
});

test('a weight below the display resolution becomes an upper bound', () => {
  expect(convertWeight(1, 'imperial')).toMatchObject({
    value: 0.1,
    unit: 'ounce',
    isUpperBound: true,
  });
});

test('a weight that rounds to 16 ounces is displayed in pounds', () => {
  expect(convertWeight(453, 'imperial')).toMatchObject({
    value: 1,
    unit: 'pound',
  });
});

test('a tolerance is never rounded down', () => {
  fc.assert(
    fc.property(fc.double({min: 0.1, max: 300, noNaN: true}), toleranceMm => {
      const displayedMm =
        convertTolerance(toleranceMm, 'imperial').value * MM_PER_INCH;
      return displayedMm >= toleranceMm - 1e-9;
    }),
  );
});

test('a temperature just below zero is not negative zero', () => {
  expect(convertTemperature(-0.2, 'metric').value).toBe(0);
});

test.each([
  ['US', 'imperial'],
  ['gb', 'imperial'],
  ['ES', 'metric'],
  ['', 'metric'],
])('the default unit system of country "%s" is %s', (countryCode, expected) => {
  expect(getDefaultUnitSystem(countryCode)).toBe(expected);
});
