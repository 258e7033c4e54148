import {Matrix, QrDecomposition} from 'ml-matrix';
import {getDotProduct, getMean} from '../statistics';
import {type RimProfile, SAMPLE_POSITIONS} from './rimProfile';

// The edge offsets and Gaussian blurs that are tried, in steps.
const MAX_OFFSET = 4;
const OFFSET_SPACING = 0.5;
const EDGE_OFFSETS = Array.from(
  {length: (2 * MAX_OFFSET) / OFFSET_SPACING + 1},
  (_, index) => index * OFFSET_SPACING - MAX_OFFSET,
);
const BLUR_DEVIATIONS = [1, 1.25, 1.55, 1.9, 2.4, 3, 3.7, 4.6];

/** The depths inside the edge, in steps, over which a blur is integrated. */
const INTEGRATION_DEPTHS = Array.from(
  {length: 64},
  (_, index) => (index + 0.5) / 2,
);

/** A floor on a profile's noise, in squared levels. */
const MIN_NOISE_VARIANCE = 2;

/** Codecs store chroma at half the resolution of luma. */
const CHROMA_WEIGHT = 0.5;

/** How many neighbouring samples share one independent error. */
const CORRELATED_SAMPLE_COUNT = 8;

/** In steps, outward from the outline. */
export interface EdgeEstimate {
  offset: number;
  deviation: number;
}

/** Orthonormal vectors whose combinations are the profiles of one edge offset and one blur. */
type Basis = number[][];

/** Returns, up to a factor, the blurred profile of a ball with this shading on a black ground. */
const blurShading = (
  getShading: (depth: number) => number,
  offset: number,
  blur: number,
): number[] =>
  SAMPLE_POSITIONS.map(position =>
    getMean(
      INTEGRATION_DEPTHS.map(
        depth =>
          getShading(depth) *
          Math.exp(-0.5 * ((offset - depth - position) / blur) ** 2),
      ),
    ),
  );

/** The result is indexed by blur, then by offset. */
const createBases = (
  listTerms: (offset: number, blur: number) => number[][],
): Basis[][] =>
  BLUR_DEVIATIONS.map(blur =>
    EDGE_OFFSETS.map(offset => {
      const columns = new Matrix(listTerms(offset, blur)).transpose();
      return new QrDecomposition(columns).orthogonalMatrix
        .transpose()
        .to2DArray();
    }),
  );

const listStepTerms = (offset: number, blur: number): number[][] => [
  SAMPLE_POSITIONS.map(() => 1),
  blurShading(() => 1, offset, blur),
];

const CHROMA_BASES = createBases(listStepTerms);

const LUMA_BASES = createBases((offset, blur) => [
  ...listStepTerms(offset, blur),
  // Near its rim, a sphere's brightness changes with the square root of the depth.
  blurShading(Math.sqrt, offset, blur),
  // A linear term absorbs the ball's shadow on the ground.
  SAMPLE_POSITIONS,
]);

const getResidualVariance = (channels: number[][], basis: Basis): number => {
  let squaredSum = 0;
  for (const levels of channels) {
    squaredSum += getDotProduct(levels, levels);
    for (const vector of basis) {
      squaredSum -= getDotProduct(levels, vector) ** 2;
    }
  }
  return squaredSum / SAMPLE_POSITIONS.length + MIN_NOISE_VARIANCE;
};

/** Returns each sector's chi-square at each of EDGE_OFFSETS, for the blur that fits the whole rim best. */
const getChiSquares = (
  sectors: number[][][],
  basesByBlur: Basis[][],
): number[][] => {
  const variancesByBlur = basesByBlur.map(bases =>
    sectors.map(channels =>
      bases.map(basis => getResidualVariance(channels, basis)),
    ),
  );
  const costs = variancesByBlur.map(variancesBySector =>
    getMean(
      variancesBySector.map(variances => Math.log(Math.min(...variances))),
    ),
  );
  const independentCount = SAMPLE_POSITIONS.length / CORRELATED_SAMPLE_COUNT;
  return variancesByBlur[costs.indexOf(Math.min(...costs))].map(variances => {
    const noiseVariance = Math.min(...variances);
    return variances.map(
      variance => (independentCount * variance) / noiseVariance,
    );
  });
};

/** Fits a parabola around the minimum. Returns null if that is at an end of EDGE_OFFSETS. */
const locateMinimum = (chiSquares: number[]): EdgeEstimate | null => {
  const index = chiSquares.indexOf(Math.min(...chiSquares));
  if (index === 0 || index === chiSquares.length - 1) {
    return null;
  }
  const [before, minimum, after] = chiSquares.slice(index - 1);
  const curvature = before + after - 2 * minimum;
  return {
    offset:
      EDGE_OFFSETS[index] +
      (OFFSET_SPACING * (before - after)) / (2 * curvature),
    deviation: OFFSET_SPACING * Math.sqrt(2 / curvature),
  };
};

/**
 * Fits a blurred edge to each profile, of which there must be at least one. Luma and
 * chroma share the edge's offset but not its blur, because codecs blur chroma far more.
 */
export const locateEdges = (
  profiles: RimProfile[],
): (EdgeEstimate | null)[] => {
  const lumaChiSquares = getChiSquares(
    profiles.map(({luma}) => [luma]),
    LUMA_BASES,
  );
  const chromaChiSquares = getChiSquares(
    profiles.map(({chroma}) => chroma),
    CHROMA_BASES,
  );
  return lumaChiSquares.map((chiSquares, sectorIndex) =>
    locateMinimum(
      chiSquares.map(
        (chiSquare, offsetIndex) =>
          chiSquare +
          CHROMA_WEIGHT * chromaChiSquares[sectorIndex][offsetIndex],
      ),
    ),
  );
};
