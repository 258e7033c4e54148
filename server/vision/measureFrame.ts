import type {MarkerModel} from '@tailspan/core/markers/markerModels';
import type {FailReason} from '@tailspan/core/measuring/failReasons';
import {
  isLengthInRange,
  isMarkerLargeEnough,
} from '@tailspan/core/measuring/validation';
import {getCentroid, getPolylineLength} from './geometry';
import {
  getNominalFocalLengthPx,
  type MarkerDetection,
} from './markers/markerDetection';
import {getToleranceMm} from './tolerance';
import type {FishDetection, RgbImage} from './types';

export interface FrameDetections {
  image: RgbImage;
  marker: MarkerDetection | null;
  fish: FishDetection | null;
}

export interface MeasuredFrame extends FrameDetections {
  status: 'measured';
  marker: MarkerDetection;
  fish: FishDetection;
  lengthMm: number;
  toleranceMm: number;
  depthMm: number;
}

export interface FailedFrame extends FrameDetections {
  status: 'failed';
  failReason: FailReason;
}

export type FrameResult = MeasuredFrame | FailedFrame;

export const measureFrame = (
  detections: FrameDetections,
  markerModel: MarkerModel,
): FrameResult => {
  const {image, marker, fish} = detections;
  const createFailure = (failReason: FailReason): FailedFrame => ({
    ...detections,
    status: 'failed',
    failReason,
  });
  if (!marker) {
    return createFailure('marker_not_found');
  }
  if (!isMarkerLargeEnough(marker.sizePx, image)) {
    return createFailure('marker_too_small');
  }
  if (!fish) {
    return createFailure('fish_not_found');
  }
  if (fish.isCutOff) {
    return createFailure('fish_not_in_frame');
  }
  const lengthMm = getPolylineLength(fish.midline.map(marker.mapToPlane));
  if (!isLengthInRange(lengthMm)) {
    return createFailure('length_out_of_range');
  }
  return {
    status: 'measured',
    image,
    marker,
    fish,
    lengthMm,
    depthMm: getPolylineLength(fish.depthLine.map(marker.mapToPlane)),
    toleranceMm: getToleranceMm({
      lengthMm,
      lengthPx: getPolylineLength(fish.midline),
      focalLengthPx: getNominalFocalLengthPx(image),
      markerModel,
      scaleTolerance: marker.getScaleTolerance(getCentroid(fish.midline)),
    }),
  };
};
