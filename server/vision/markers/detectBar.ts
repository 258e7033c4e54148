import {
  BAR_HEIGHT_MM,
  BAR_LENGTH_MM,
  BAR_TAGS,
} from '@tailspan/core/markers/barLayout';
import {getDistance} from '../geometry';
import {toGrayImage} from '../media/grayImage';
import {fromRgbImage} from '../media/rgbImage';
import type {RgbImage} from '../types';
import {findTagEdges} from './barEdges';
import {fitBarHomography} from './barHomography';
import {getNominalFocalLengthPx, type MarkerDetection} from './markerDetection';
import type {TagDetector} from './tagDetector';

/** A thumb may cover one tag, but one tag alone is too short a baseline for the perspective. */
const MIN_TAG_COUNT = 2;
const MIN_EDGE_POINTS_PER_TAG = 100;

/** Above this, the tags are not on one flat strip at their printed spacing. */
const MAX_RESIDUAL_MM = 0.35;

/** How far from parallel to the fish an angler is assumed to lay the bar: 1°. */
const MISALIGNMENT_RADIANS = Math.PI / 180;

export const detectBar = async (
  image: RgbImage,
  lengthMm: number,
  detectTags: TagDetector,
): Promise<MarkerDetection | null> => {
  const grayImage = await toGrayImage(fromRgbImage(image));
  const detections = detectTags(grayImage);
  const edgesByTag = BAR_TAGS.map(tag => {
    const matches = detections.filter(({id}) => id === tag.id);
    // A repeated tag means a second bar, and no way to tell which is level with the fish.
    return matches.length === 1
      ? findTagEdges(grayImage, tag, matches[0].corners)
      : [];
  }).filter(edgePoints => edgePoints.length >= MIN_EDGE_POINTS_PER_TAG);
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
