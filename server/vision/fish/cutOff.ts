import {getDirection, getDistance} from '../geometry';
import type {Point, RgbImage} from '../types';
import {type FishLocation, isPeakVisible} from './fishLocation';
import type {Endpoints} from './midline';
import {toImagePoint} from './view';

/** In fish lengths. The mask cannot tell a gap narrower than this from no gap. */
const BORDER_MARGIN = 0.008;
/** In fish lengths. The back or the belly may touch the border, but not the ends. */
const END_LENGTH = 0.1;

/** True when the snout or the tail is hidden, or reaches the image's border. */
export const isFishCutOff = (
  {maps, region, snout, tail}: FishLocation,
  refinedEndpoints: Endpoints,
  {width, height}: Pick<RgbImage, 'width' | 'height'>,
): boolean => {
  if (![snout, tail].every(isPeakVisible)) {
    return true;
  }
  const length = getDistance(snout.point, tail.point);
  const margin = BORDER_MARGIN * length * maps.view.scale;
  const isAtBorder = ({x, y}: Point) =>
    Math.min(x, y, width - 1 - x, height - 1 - y) < margin;

  const direction = getDirection(snout.point, tail.point);
  const projections = region.map(({x, y}) => x * direction.x + y * direction.y);
  const headLimit = Math.min(...projections) + END_LENGTH * length;
  const tailLimit = Math.max(...projections) - END_LENGTH * length;
  const endPixels = region.filter(
    (_, index) =>
      projections[index] < headLimit || projections[index] > tailLimit,
  );
  return [
    refinedEndpoints.snout,
    refinedEndpoints.tail,
    ...endPixels.map(pixel => toImagePoint(maps.view, pixel)),
  ].some(isAtBorder);
};
