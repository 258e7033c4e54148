import {randomBytes} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {setTimeout as sleep} from 'node:timers/promises';
import type {SpeciesCandidate} from '@tailspan/core/catches/catch';
import type {FailReason} from '@tailspan/core/measuring/failReasons';
import type {OverlayGeometry} from '@tailspan/core/measuring/overlayGeometry';
import sharp from 'sharp';
import {
  FISH_HASH_BIT_COUNT,
  PICTURE_HASH_BIT_COUNT,
} from '../../server/vision/fingerprintDistance';
import type {
  Measurer,
  MeasureRequest,
  MeasureResult,
} from '../../server/vision/measurer';
import {readMediaInfo} from '../../server/vision/media/inspectMedia';
import {getSamplePath} from '../samples/samplePath';
import {SAMPLES} from '../samples/samples';

const TRAILER_START = '\nCANNED RESULT ';
const THUMBNAIL_WIDTH_PX = 640;
const DEFAULT_CANDIDATE_CODES = [
  'largemouth-bass',
  'smallmouth-bass',
  'spotted-bass',
];

export interface CannedResult {
  lengthMm?: number;
  depthMm?: number;
  speciesCode?: string;
  confidence?: number;
  /** The whole top 3, instead of speciesCode and confidence. */
  species?: SpeciesCandidate[];
  /** Random by default. */
  fingerprint?: string;
  failReason?: FailReason;
  delayMs?: number;
}

export const createRandomFingerprint = (): string =>
  randomBytes((PICTURE_HASH_BIT_COUNT + FISH_HASH_BIT_COUNT) / 8).toString(
    'hex',
  );

/** Appends the result after the JPEG's end marker, so that it reaches a canned measurer in any process. */
export const embedCannedResult = (jpeg: Buffer, result: CannedResult): Buffer =>
  Buffer.concat([jpeg, Buffer.from(TRAILER_START + JSON.stringify(result))]);

const readEmbeddedResult = (file: Buffer): CannedResult => {
  const index = file.lastIndexOf(TRAILER_START);
  return index < 0
    ? {}
    : JSON.parse(file.subarray(index + TRAILER_START.length).toString());
};

const createCandidates = ({
  speciesCode = DEFAULT_CANDIDATE_CODES[0],
  confidence = 0.93,
}: CannedResult): SpeciesCandidate[] => {
  const codes = [...new Set([speciesCode, ...DEFAULT_CANDIDATE_CODES])];
  const remainder = Math.min(confidence, 1 - confidence);
  return [confidence, remainder * 0.7, remainder * 0.3].map((value, index) => ({
    code: codes[index],
    confidence: value,
  }));
};

const createGeometry = (width: number, height: number): OverlayGeometry => {
  const toPoint = (x: number, y: number) => ({x: x * width, y: y * height});
  return {
    width,
    height,
    midline: [toPoint(0.2, 0.45), toPoint(0.8, 0.45)],
    depthLine: [toPoint(0.45, 0.33), toPoint(0.45, 0.57)],
    markerOutline: [
      toPoint(0.47, 0.7),
      toPoint(0.53, 0.7),
      toPoint(0.53, 0.78),
      toPoint(0.47, 0.78),
    ],
  };
};

/** Answers with the result embedded in the file, over defaultResult. It looks at no pixel. */
export class CannedMeasurer implements Measurer {
  constructor(public defaultResult: CannedResult = {}) {}

  async measure({filePath}: MeasureRequest): Promise<MeasureResult> {
    const file = await readFile(filePath);
    const canned = {...this.defaultResult, ...readEmbeddedResult(file)};
    await sleep(canned.delayMs ?? 0);
    if (canned.failReason) {
      return {status: 'failed', failReason: canned.failReason};
    }
    const {mediaType} = await readMediaInfo(filePath);
    const image = sharp(
      mediaType === 'photo' ? file : getSamplePath(SAMPLES[0].fileName),
    ).autoOrient();
    const {data: picture, info} = await image
      .jpeg()
      .toBuffer({resolveWithObject: true});
    const thumbnail = await image
      .resize({width: THUMBNAIL_WIDTH_PX, withoutEnlargement: true})
      .toBuffer();
    const {lengthMm = 500, depthMm = lengthMm / 4} = canned;
    const candidates = canned.species ?? createCandidates(canned);
    return {
      status: 'measured',
      lengthMm,
      toleranceMm: Math.ceil(lengthMm * 0.018),
      depthMm,
      species: candidates.map(candidate => ({
        ...candidate,
        scientificName: '',
      })),
      geometry: createGeometry(info.width, info.height),
      fingerprint: canned.fingerprint ?? createRandomFingerprint(),
      images: {picture, overlay: picture, thumbnail},
    };
  }

  async close(): Promise<void> {}
}
