export interface OverlayPoint {
  x: number;
  y: number;
}

/**
 * What was measured, in pixels of the upright picture. Draw it over any scaled
 * copy of the picture with an SVG viewBox of `0 0 width height`.
 */
export interface OverlayGeometry {
  width: number;
  height: number;
  /** Polyline from the snout to the tail. */
  midline: OverlayPoint[];
  depthLine: [OverlayPoint, OverlayPoint];
  /** Closed polygon around the ball or bar. */
  markerOutline: OverlayPoint[];
}
