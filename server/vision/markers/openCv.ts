import openCvModule, {type Mat, type MatVector} from '@techstark/opencv-js';

export interface ArucoDetector {
  detectMarkers(image: Mat, corners: MatVector, ids: Mat): void;
}

interface ArucoParameters {
  adaptiveThreshWinSizeMin: number;
  adaptiveThreshWinSizeMax: number;
  adaptiveThreshWinSizeStep: number;
  perspectiveRemovePixelPerCell: number;
  perspectiveRemoveIgnoredMarginPerCell: number;
  minMarkerDistanceRate: number;
}

/** The package's typings lack the ArUco module. */
interface ArucoModule {
  DICT_APRILTAG_36h11: number;
  getPredefinedDictionary(id: number): unknown;
  aruco_DetectorParameters: new () => ArucoParameters;
  aruco_RefineParameters: new (
    minRepDistance: number,
    errorCorrectionRate: number,
    checkAllOrders: boolean,
  ) => unknown;
  aruco_ArucoDetector: new (
    dictionary: unknown,
    parameters: ArucoParameters,
    refineParameters: unknown,
  ) => ArucoDetector;
}

export type OpenCv = typeof openCvModule & ArucoModule;

/** The module's export is a promise that resolves once its WebAssembly is compiled. */
export const loadOpenCv = async (): Promise<OpenCv> => openCvModule as OpenCv;
