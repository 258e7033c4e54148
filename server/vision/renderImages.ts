import {getDirection, getNormal, offsetPoint} from './geometry';
import type {FrameDetections} from './measureFrame';
import type {MeasurementImages} from './measurer';
import {fromRgbImage} from './media/rgbImage';
import type {Point} from './types';

const THUMBNAIL_LONG_SIDE_PX = 640;
const JPEG_OPTIONS = {quality: 85};

const LENGTH_COLOR = '#FFCB2E';
const DEPTH_COLOR = '#FFFFFF';
const MARKER_COLOR = '#4FD1C1';

const getPolylinePath = (points: Point[]): string =>
  `M${points.map(({x, y}) => `${x} ${y}`).join('L')}`;

/** Returns a polyline's path data, with a tick across each of its ends. */
const getDimensionPath = (points: Point[], tickReach: number): string => {
  const ticks = [points, points.toReversed()].map(([end, next]) => {
    const normal = getNormal(getDirection(end, next));
    return [
      offsetPoint(end, normal, -tickReach),
      offsetPoint(end, normal, tickReach),
    ];
  });
  return [points, ...ticks].map(getPolylinePath).join('');
};

/** Draws no text: the app labels the lines in the angler's own units and language. */
export const renderOverlay = ({
  image,
  marker,
  fish,
}: FrameDetections): Promise<Buffer> => {
  const lineWidth = Math.max(image.width, image.height) / 400;
  const drawLine = (path: string, color: string): string =>
    `<path d="${path}" stroke="#000" stroke-opacity="0.55" stroke-width="${1.8 * lineWidth}"/>
     <path d="${path}" stroke="${color}" stroke-width="${lineWidth}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${image.width}" height="${image.height}" fill="none" stroke-linecap="round" stroke-linejoin="round">
    ${marker ? drawLine(`${getPolylinePath(marker.outline)}Z`, MARKER_COLOR) : ''}
    ${fish ? drawLine(getDimensionPath(fish.depthLine, 3 * lineWidth), DEPTH_COLOR) : ''}
    ${fish ? drawLine(getDimensionPath(fish.midline, 6 * lineWidth), LENGTH_COLOR) : ''}
  </svg>`;
  return fromRgbImage(image)
    .composite([{input: Buffer.from(svg)}])
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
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
