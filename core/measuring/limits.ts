export const MIN_LENGTH_MM = 50;
export const MAX_LENGTH_MM = 3000;

/** The marker's length (a ball's diameter) as a fraction of the frame's long side. */
export const MIN_MARKER_FRAME_FRACTION = 0.01;

/** A ball shows no tilt, so its tolerance assumes a phone that is this close to level. */
export const MAX_LEVEL_TILT_DEGREES = 3;

/** The app downscales photos to this long side, and the server measures at it. */
export const PICTURE_LONG_SIDE_PX = 2048;

export const MAX_PHOTO_BYTES = 40_000_000;
export const MAX_PHOTO_PIXELS = 65_000_000;

export const MAX_VIDEO_BYTES = 100_000_000;
export const MAX_VIDEO_FRAME_PIXELS = 4096 * 3072;
export const MAX_VIDEO_DURATION_MS = 10_000;

/** A recorder that is stopped at the limit still writes a few more frames. */
export const VIDEO_DURATION_GRACE_MS = 500;

export const MAX_UPLOAD_BYTES = Math.max(MAX_PHOTO_BYTES, MAX_VIDEO_BYTES);
