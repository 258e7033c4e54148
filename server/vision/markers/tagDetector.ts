import type {GrayImage} from '../media/grayImage';
import type {Point} from '../types';
import {loadOpenCv} from './openCv';

export interface TagDetection {
  id: number;
  /** Clockwise from the tag's own top left, to about a pixel. */
  corners: Point[];
}

export type TagDetector = (image: GrayImage) => TagDetection[];

export const loadTagDetector = async (): Promise<TagDetector> => {
  const cv = await loadOpenCv();
  const parameters = new cv.aruco_DetectorParameters();
  // The default 3 px window finds thousands of contours in gravel or grass, and no tag.
  parameters.adaptiveThreshWinSizeMin = 23;
  parameters.adaptiveThreshWinSizeMax = 23;
  // Reading only the middle of each cell tolerates blur.
  parameters.perspectiveRemovePixelPerCell = 6;
  parameters.perspectiveRemoveIgnoredMarginPerCell = 0.25;
  const detector = new cv.aruco_ArucoDetector(
    cv.getPredefinedDictionary(cv.DICT_APRILTAG_36h11),
    parameters,
    new cv.aruco_RefineParameters(10, 3, true),
  );

  return ({data, width, height}) => {
    const image = new cv.Mat(height, width, cv.CV_8UC1);
    const cornerLists = new cv.MatVector();
    const ids = new cv.Mat();
    try {
      image.data.set(data);
      detector.detectMarkers(image, cornerLists, ids);
      return Array.from({length: cornerLists.size()}, (_, index) => {
        const cornerList = cornerLists.get(index);
        const corners = [0, 2, 4, 6].map(offset => ({
          x: cornerList.data32F[offset],
          y: cornerList.data32F[offset + 1],
        }));
        cornerList.delete();
        return {id: ids.data32S[index], corners};
      });
    } finally {
      // WebAssembly memory is not garbage collected.
      [image, cornerLists, ids].forEach(object => object.delete());
    }
  };
};
