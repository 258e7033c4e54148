import {
  BAR_HEIGHT_MM,
  BAR_LENGTH_MM,
  listBlackCells,
} from '@tailspan/core/markers/barLayout';
import type {BallModel} from '@tailspan/core/markers/markerModels';
import {SCENE_HEIGHT, SCENE_WIDTH} from './drawGround';
import {type Coordinates, defineBlur} from './svg';

/** A phone's main camera: 28 mm in full-frame terms. */
const DEFAULT_FOCAL_LENGTH_PX = 1650;

export const BALL_COLORS: Record<
  BallModel,
  [lit: string, base: string, shaded: string]
> = {
  ball40: ['#ffb563', '#f77f16', '#a84a08'],
  ball67: ['#e9f673', '#c6dc35', '#728416'],
};

const TENNIS_SEAMS =
  '<path d="M-0.72 -0.66Q0 0 -0.72 0.66M0.72 -0.66Q0.1 0 0.72 0.66" transform="rotate(25)" fill="none" stroke="#eef0d8" stroke-opacity="0.8" stroke-width="0.055"/>';

/** Draws the bar in millimetres, centred on the origin. */
export const drawBar = (): string => {
  const cells = listBlackCells()
    .map(
      ({leftMm, topMm, sizeMm}) =>
        `M${leftMm} ${topMm}h${sizeMm}v${sizeMm}h${-sizeMm}z`,
    )
    .join('');
  const size = `width="${BAR_LENGTH_MM}" height="${BAR_HEIGHT_MM}"`;
  return `${defineBlur('bar-shadow', 1)}
  <g transform="translate(${-BAR_LENGTH_MM / 2} ${-BAR_HEIGHT_MM / 2})">
    <rect x="0.6" y="1" ${size} opacity="0.5" filter="url(#bar-shadow)"/>
    <rect ${size} fill="#f3f2ee"/>
    <path d="${cells}" fill="#191a1c"/>
  </g>`;
};

/**
 * Draws a sphere as a camera sees it: stretched away from the scene's centre, with radiusPx across.
 * faceMarkup draws its face as a unit circle.
 */
export const drawSphere = (
  faceMarkup: string,
  [x, y]: Coordinates,
  radiusPx: number,
  focalLengthPx: number,
): string => {
  const offsetX = x - SCENE_WIDTH / 2;
  const offsetY = y - SCENE_HEIGHT / 2;
  const degrees = (Math.atan2(offsetY, offsetX) * 180) / Math.PI;
  const stretch = Math.hypot(1, Math.hypot(offsetX, offsetY) / focalLengthPx);
  return `${defineBlur('ball-shadow', radiusPx * 0.13)}
  <circle cx="${x + radiusPx * 0.22}" cy="${y + radiusPx * 0.32}" r="${radiusPx}" opacity="0.5" filter="url(#ball-shadow)"/>
  <g transform="translate(${x} ${y}) rotate(${degrees}) scale(${radiusPx * stretch} ${radiusPx}) rotate(${-degrees})">${faceMarkup}</g>`;
};

export const drawBall = (
  model: BallModel,
  centre: Coordinates,
  radiusPx: number,
  focalLengthPx = DEFAULT_FOCAL_LENGTH_PX,
): string => {
  const [lit, base, shaded] = BALL_COLORS[model];
  const faceMarkup = `<radialGradient id="ball" cx="0.38" cy="0.32" r="0.72"><stop stop-color="${lit}"/><stop offset="0.45" stop-color="${base}"/><stop offset="1" stop-color="${shaded}"/></radialGradient>
    <circle r="1" fill="url(#ball)"/>${model === 'ball67' ? TENNIS_SEAMS : ''}`;
  return drawSphere(faceMarkup, centre, radiusPx, focalLengthPx);
};
