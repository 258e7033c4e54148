export interface Point {
  x: number;
  y: number;
}

/** Maps image pixels to the fish's plane, where lengths and angles are undistorted. */
export type MapToPlane = (pixel: Point) => Point;

/** An upright sRGB image with interleaved 8-bit channels. */
export interface RgbImage {
  data: Uint8Array;
  width: number;
  height: number;
}

/** All points are in the pixel coordinates of the input image. */
export interface FishDetection {
  snout: Point;
  tail: Point;
  /** Polyline from the snout to the line across the tips of the caudal fin. */
  midline: Point[];
  /** Crosses the deepest part of the body, excluding fins. */
  depthLine: [Point, Point];
  /** True when the snout or the tail is outside the image. */
  isCutOff: boolean;
  confidence: number;
}

export interface SpeciesPrediction {
  code: string;
  scientificName: string;
  confidence: number;
}

export interface InferenceOptions {
  threadCount: number;
}
