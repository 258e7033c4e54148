import {
  convertDistance,
  convertElevation,
  convertLength,
  convertPressure,
  convertSpeed,
  convertTemperature,
  convertTolerance,
  convertWeight,
  type Quantity,
} from '@tailspan/core/units/quantities';
import type {UnitSystem} from '@tailspan/core/units/unitSystem';
import {useMemo} from 'react';
import {useIntl, type IntlShape} from 'react-intl';
import {unitMessages} from '../i18n/unitMessages';
import {useUnitSystem} from './useUnitSystem';

const createUnitFormat = (intl: IntlShape, system: UnitSystem) => {
  const formatValue = ({value, fractionDigits}: Quantity) =>
    intl.formatNumber(value, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });

  const formatQuantity = (quantity: Quantity) => {
    const text = intl.formatMessage(unitMessages[quantity.unit], {
      value: formatValue(quantity),
    });
    return quantity.isUpperBound
      ? intl.formatMessage(unitMessages.upperBound, {quantity: text})
      : text;
  };

  return {
    formatLength: (lengthMm: number) =>
      formatQuantity(convertLength(lengthMm, system)),
    /** Omits the unit, because a tolerance follows its length: "± 0.9". */
    formatTolerance: (toleranceMm: number) =>
      `± ${formatValue(convertTolerance(toleranceMm, system))}`,
    formatWeight: (weightG: number) =>
      formatQuantity(convertWeight(weightG, system)),
    formatDistance: (distanceM: number) =>
      formatQuantity(convertDistance(distanceM, system)),
    formatElevation: (elevationM: number) =>
      formatQuantity(convertElevation(elevationM, system)),
    formatTemperature: (temperatureC: number) =>
      formatQuantity(convertTemperature(temperatureC, system)),
    formatSpeed: (metresPerSecond: number) =>
      formatQuantity(convertSpeed(metresPerSecond, system)),
    formatPressure: (pressureHpa: number) =>
      formatQuantity(convertPressure(pressureHpa, system)),
  };
};

/** Returns formatters from stored metric values to text in the angler's units. */
export const useUnitFormat = () => {
  const intl = useIntl();
  const system = useUnitSystem();
  return useMemo(() => createUnitFormat(intl, system), [intl, system]);
};
