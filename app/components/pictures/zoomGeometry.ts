export const MIN_SCALE = 1;
export const MAX_SCALE = 6;

export const clampScale = (scale: number): number => {
  'worklet';
  return Math.min(Math.max(scale, MIN_SCALE), MAX_SCALE);
};

/** Limits offset along one axis so that the scaled content still covers the frame. */
export const clampOffset = (
  offset: number,
  frameSize: number,
  scale: number,
): number => {
  'worklet';
  const maxOffset = (frameSize * (scale - 1)) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
};

/** Returns the offset that keeps the content under focalPoint (from the frame's centre) in place. */
export const getFocusedOffset = (
  offset: number,
  focalPoint: number,
  scaleChange: number,
): number => {
  'worklet';
  return focalPoint - (focalPoint - offset) * scaleChange;
};
