import type {
  OverlayGeometry,
  OverlayPoint,
} from '@tailspan/core/measuring/overlayGeometry';

export interface FrameSize {
  width: number;
  height: number;
}

/** Converts picture pixels to points in a frame that letterboxes the picture. */
export const fitGeometryToFrame = (
  geometry: OverlayGeometry,
  frame: FrameSize,
): OverlayGeometry => {
  const scale = Math.min(
    frame.width / geometry.width,
    frame.height / geometry.height,
  );
  const toFramePoint = ({x, y}: OverlayPoint): OverlayPoint => ({
    x: frame.width / 2 + (x - geometry.width / 2) * scale,
    y: frame.height / 2 + (y - geometry.height / 2) * scale,
  });
  return {
    ...frame,
    midline: geometry.midline.map(toFramePoint),
    depthLine: [
      toFramePoint(geometry.depthLine[0]),
      toFramePoint(geometry.depthLine[1]),
    ],
    markerOutline: geometry.markerOutline.map(toFramePoint),
  };
};

const getDirection = (from: OverlayPoint, to: OverlayPoint): OverlayPoint => {
  const angle = Math.atan2(to.y - from.y, to.x - from.x);
  return {x: Math.cos(angle), y: Math.sin(angle)};
};

/** Returns a perpendicular segment of tickLength across each end of the polyline. */
export const getEndTicks = (
  polyline: OverlayPoint[],
  tickLength: number,
): OverlayPoint[][] =>
  [polyline, [...polyline].reverse()].map(([end, neighbour]) => {
    const {x, y} = getDirection(neighbour, end);
    return [-tickLength / 2, tickLength / 2].map(offset => ({
      x: end.x - y * offset,
      y: end.y + x * offset,
    }));
  });

const clampCoordinate = (value: number, max: number) =>
  Math.max(0, Math.min(value, max));

/**
 * Returns the top left corners of two labels just beyond the ends of the depth
 * line, the upper one first, so that neither covers the body or leaves the frame.
 */
export const getLabelPositions = (
  {depthLine, width, height}: OverlayGeometry,
  label: FrameSize,
): OverlayPoint[] => {
  const [upper, lower] = [...depthLine].sort((left, right) => left.y - right.y);
  return [
    [lower, upper],
    [upper, lower],
  ].map(([start, end]) => {
    const direction = getDirection(start, end);
    return {
      x: clampCoordinate(
        end.x + ((direction.x - 1) * label.width) / 2,
        width - label.width,
      ),
      y: clampCoordinate(
        end.y + ((direction.y - 1) * label.height) / 2,
        height - label.height,
      ),
    };
  });
};
