import type {IntlShape} from 'react-intl';

const RESOLUTION = 0.01;

/** Never returns 0% or 100%, which would claim a certainty that no model has. */
export const formatConfidence = (
  intl: IntlShape,
  confidence: number,
): string => {
  const clampedConfidence = Math.min(
    Math.max(confidence, RESOLUTION),
    1 - RESOLUTION,
  );
  const percent = intl.formatNumber(clampedConfidence, {style: 'percent'});
  return confidence < RESOLUTION ? `<${percent}` : percent;
};
