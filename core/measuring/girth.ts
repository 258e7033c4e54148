/** Applies to "Unknown" and to species with no published ratio. */
export const DEFAULT_GIRTH_TO_DEPTH_RATIO = 2.46;

/** Returns the girth rounded to 0.1 mm. */
export const estimateGirthMm = (
  depthMm: number,
  girthToDepthRatio?: number | null,
): number => {
  const ratio = girthToDepthRatio ?? DEFAULT_GIRTH_TO_DEPTH_RATIO;
  return Math.round(depthMm * ratio * 10) / 10;
};
