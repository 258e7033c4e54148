export const MARKER_TYPES = ['ball', 'bar'] as const;
export type MarkerType = (typeof MARKER_TYPES)[number];

export const MARKER_MODELS = ['bar', 'ball40', 'ball67'] as const;
export type MarkerModel = (typeof MARKER_MODELS)[number];

export type BallModel = Exclude<MarkerModel, 'bar'>;

export interface MarkerSpecification {
  type: MarkerType;
  /** A ball's diameter or the bar's length. */
  knownSizeMm: number;
}

export const MARKER_SPECIFICATIONS: Record<MarkerModel, MarkerSpecification> = {
  /** The strip printed from the app's PDF. */
  bar: {type: 'bar', knownSizeMm: 250},
  /** An orange table-tennis ball. */
  ball40: {type: 'ball', knownSizeMm: 40},
  /** A yellow tennis ball. */
  ball67: {type: 'ball', knownSizeMm: 67},
};
