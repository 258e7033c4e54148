import {getDirection, getNormal, offsetPoint} from './geometry';
import type {FrameDetections} from './measureFrame';
import type {MeasurementImages} from './measurer';
import {fromRgbImage} from './media/rgbImage';
import {clampValue} from './statistics';
import type {Point} from './types';

const THUMBNAIL_LONG_SIDE_PX = 640;
const JPEG_OPTIONS = {quality: 85};

const LENGTH_COLOR = '#FFCB2E';
const DEPTH_COLOR = '#FFFFFF';
const MARKER_COLOR = '#4FD1C1';

const getPolylinePath = (points: Point[]): string =>
  `M${points.map(({x, y}) => `${x} ${y}`).join('L')}`;

/** Returns a polyline, and a tick across each of its ends. */
const addTicks = (points: Point[], tickReach: number): Point[][] => {
  const ticks = [points, points.toReversed()].map(([end, next]) => {
    const normal = getNormal(getDirection(end, next));
    return [
      offsetPoint(end, normal, -tickReach),
      offsetPoint(end, normal, tickReach),
    ];
  });
  return [points, ...ticks];
};

/** Returns a nonempty pixel range within 0 to limit that covers the coordinates and a margin. */
const getPixelRange = (
  coordinates: number[],
  margin: number,
  limit: number,
) => {
  const clampToPixel = (value: number): number =>
    clampValue(Math.round(value), 0, limit - 1);
  const start = clampToPixel(Math.min(...coordinates) - margin);
  const end = clampToPixel(Math.max(...coordinates) + margin);
  return {start, size: Math.max(end - start + 1, 1)};
};

/** Draws no text: the app labels the lines in the angler's own units and language. */
export const renderOverlay = ({
  image,
  marker,
  fish,
}: FrameDetections): Promise<Buffer> => {
  const lineWidth = Math.max(image.width, image.height) / 400;
  const markerLines = marker ? [[...marker.outline, marker.outline[0]]] : [];
  const depthLines = fish ? addTicks(fish.depthLine, 3 * lineWidth) : [];
  const lengthLines = fish ? addTicks(fish.midline, 6 * lineWidth) : [];
  const drawLines = (polylines: Point[][], color: string): string => {
    const path = polylines.map(getPolylinePath).join('');
    return `<path d="${path}" stroke="#000" stroke-opacity="0.55" stroke-width="${1.8 * lineWidth}"/>
      <path d="${path}" stroke="${color}" stroke-width="${lineWidth}"/>`;
  };

  // Compositing takes time in proportion to the layer's area, so the layer covers only the lines.
  const points = [markerLines, depthLines, lengthLines].flat(2);
  const columns = getPixelRange(
    points.map(({x}) => x),
    2 * lineWidth,
    image.width,
  );
  const rows = getPixelRange(
    points.map(({y}) => y),
    2 * lineWidth,
    image.height,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${columns.size}" height="${rows.size}" viewBox="${columns.start} ${rows.start} ${columns.size} ${rows.size}" fill="none" stroke-linecap="round" stroke-linejoin="round">
    ${drawLines(markerLines, MARKER_COLOR)}
    ${drawLines(depthLines, DEPTH_COLOR)}
    ${drawLines(lengthLines, LENGTH_COLOR)}
  </svg>`;
  return (
    fromRgbImage(image)
      .composite([
        {input: Buffer.from(svg), left: columns.start, top: rows.start},
      ])
      // Optimized Huffman tables more than double the encoding time, to save a tenth of the bytes.
      .jpeg({...JPEG_OPTIONS, optimiseCoding: false})
      .toBuffer()
  );
};

/** Encodes from raw pixels, so no metadata of the original can reach these files. */
export const renderImages = async (
  frame: FrameDetections,
): Promise<MeasurementImages> => {
  const [picture, overlay, thumbnail] = await Promise.all([
    fromRgbImage(frame.image).jpeg(JPEG_OPTIONS).toBuffer(),
    renderOverlay(frame),
    fromRgbImage(frame.image)
      .resize(THUMBNAIL_LONG_SIDE_PX, THUMBNAIL_LONG_SIDE_PX, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .jpeg(JPEG_OPTIONS)
      .toBuffer(),
  ]);
  return {picture, overlay, thumbnail};
};
