import type {ScoringMode} from './contest';

// Lengths and scores have one decimal place. Arithmetic on integer tenths keeps
// equal totals equal, which floating-point sums do not (0.1 + 0.2 !== 0.3).
const toTenths = (value: number): number => Math.round(value * 10);

/** Returns whole millimetres, or the percent of the record to one decimal place. */
export const calculateScore = (
  scoring: ScoringMode,
  lengthMm: number,
  recordLengthMm: number | null,
): number => {
  if (scoring === 'length') {
    return Math.round(lengthMm);
  }
  if (recordLengthMm === null) {
    throw new Error('recordLengthMm is required when scoring is percentRecord');
  }
  return (
    Math.round((toTenths(lengthMm) * 1000) / toTenths(recordLengthMm)) / 10
  );
};

export const sumScores = (scores: number[]): number =>
  scores.reduce((total, score) => total + toTenths(score), 0) / 10;
