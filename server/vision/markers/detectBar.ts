import {
  BAR_HEIGHT_MM,
  BAR_LENGTH_MM,
  BAR_TAGS,
} from '@tailspan/core/markers/barLayout';
import {getDistance} from '../geometry';
import {type GrayImage, toGrayImage} from '../media/grayImage';
import {fromRgbImage} from '../media/rgbImage';
import type {RgbImage} from '../types';
import {type BarEdgePoint, findTagEdges} from './barEdges';
import {fitBarHomography} from './barHomography';
import {getNominalFocalLengthPx, type MarkerDetection} from './markerDetection';
import type {TagDetection, TagDetector} from './tagDetector';

/** A thumb may cover one tag, but one tag alone is too short a baseline for the perspective. */
const MIN_TAG_COUNT = 2;
const MIN_EDGE_POINTS_PER_TAG = 100;

/** Above this, the tags are not on one flat strip at their printed spacing. */
const MAX_RESIDUAL_MM = 0.35;

/** How far from parallel to the fish an angler is assumed to lay the bar: 1°. */
const MISALIGNMENT_RADIANS = Math.PI / 180;

const LOG_LEVELS = Uint8Array.from(
  {length: 256},
  (_, level) => (255 * Math.log1p(level / 8)) / Math.log1p(255 / 8),
);

/** On a logarithmic scale, one threshold tells black from white on both sides of a shadow's edge. */
const liftShadows = (image: GrayImage): GrayImage => ({
  ...image,
  data: image.data.map(level => LOG_LEVELS[level]),
});

const findBarEdges = (
  image: GrayImage,
  detections: TagDetection[],
): BarEdgePoint[][] =>
  BAR_TAGS.map(tag => {
    const matches = detections.filter(({id}) => id === tag.id);
    // A repeated tag means a second bar, and no way to tell which is level with the fish.
    return matches.length === 1
      ? findTagEdges(image, tag, matches[0].corners)
      : [];
  }).filter(edgePoints => edgePoints.length >= MIN_EDGE_POINTS_PER_TAG);

export const detectBar = async (
  image: RgbImage,
  lengthMm: number,
  detectTags: TagDetector,
): Promise<MarkerDetection | null> => {
  const grayImage = await toGrayImage(fromRgbImage(image));
  let edgesByTag = findBarEdges(grayImage, detectTags(grayImage));
  if (edgesByTag.length < BAR_TAGS.length) {
    const retriedEdges = findBarEdges(
      grayImage,
      detectTags(liftShadows(grayImage)),
    );
    edgesByTag =
      retriedEdges.length > edgesByTag.length ? retriedEdges : edgesByTag;
  }
  if (edgesByTag.length < MIN_TAG_COUNT) {
    return null;
  }

  const focalLengthPx = getNominalFocalLengthPx(image);
  const homography = fitBarHomography(edgesByTag.flat(), focalLengthPx);
  if (homography.medianResidualMm > MAX_RESIDUAL_MM) {
    return null;
  }

  const getPixel = (xSign: number, ySign: number) =>
    homography.mapToImage({
      x: (xSign * BAR_LENGTH_MM) / 2,
      y: (ySign * BAR_HEIGHT_MM) / 2,
    });
  const centre = getPixel(0, 0);
  const printScale = lengthMm / BAR_LENGTH_MM;
  return {
    centre,
    sizePx: getDistance(getPixel(-1, 0), getPixel(1, 0)),
    outline: [
      getPixel(-1, -1),
      getPixel(1, -1),
      getPixel(1, 1),
      getPixel(-1, 1),
    ],
    mapToPlane: pixel => {
      const {x, y} = homography.mapToBar(pixel);
      return {x: x * printScale, y: y * printScale};
    },
    getScaleTolerance: pixel =>
      Math.hypot(
        2 * homography.getScaleDeviation(pixel),
        (MISALIGNMENT_RADIANS * getDistance(centre, pixel)) / focalLengthPx,
      ),
  };
};
