import {GRAMS_PER_POUND, MM_PER_INCH} from '../units/quantities';

const CUBIC_INCHES_PER_POUND = 800;

/**
 * Applies the anglers' formula, pounds = length × girth² ÷ 800 in inches.
 * Returns whole grams, and at least 1 so that no valid fish weighs nothing.
 */
export const estimateWeightG = (lengthMm: number, girthMm: number): number => {
  const lengthInches = lengthMm / MM_PER_INCH;
  const girthInches = girthMm / MM_PER_INCH;
  const pounds = (lengthInches * girthInches ** 2) / CUBIC_INCHES_PER_POUND;
  return Math.max(1, Math.round(pounds * GRAMS_PER_POUND));
};
