import {type Color, sampleColor} from '../media/rgbImage';
import type {RgbImage} from '../types';
import type {Circle} from './ballCandidates';
import {getPolarPoint, listAngles} from './ellipse';

/** Samples pointCount colours on each ring. ringRadii are fractions of the circle's radius. */
export const sampleRingColors = (
  image: RgbImage,
  {centre, radius}: Circle,
  ringRadii: number[],
  pointCount: number,
): Color[] =>
  ringRadii.flatMap(ringRadius =>
    listAngles(pointCount).map(angle =>
      sampleColor(image, getPolarPoint(centre, angle, ringRadius * radius)),
    ),
  );
