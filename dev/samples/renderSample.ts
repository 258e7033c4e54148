import {
  MARKER_SPECIFICATIONS,
  type MarkerModel,
} from '@tailspan/core/markers/markerModels';
import sharp from 'sharp';
import {drawFish} from './drawing/drawFish';
import {drawGround, SCENE_HEIGHT, SCENE_WIDTH} from './drawing/drawGround';
import {drawBall, drawBar} from './drawing/drawMarker';
import {FISH_LENGTH_UNITS, type FishShape} from './drawing/fishShape';
import {createRandom, type Random} from './drawing/svg';
import type {SampleScene, SampleSpecies} from './samples';
import {BLUEGILL} from './species/bluegill';
import {LARGEMOUTH_BASS} from './species/largemouthBass';
import {NORTHERN_PIKE} from './species/northernPike';
import {RAINBOW_TROUT} from './species/rainbowTrout';
import {YELLOW_PERCH} from './species/yellowPerch';

const FISH_SHAPES: Record<SampleSpecies, FishShape> = {
  'largemouth-bass': LARGEMOUTH_BASS,
  'rainbow-trout': RAINBOW_TROUT,
  bluegill: BLUEGILL,
  'northern-pike': NORTHERN_PIKE,
  'yellow-perch': YELLOW_PERCH,
};

const VIGNETTE = `<radialGradient id="vignette" cx="0.45" cy="0.42" r="0.8"><stop offset="0.4" stop-opacity="0"/><stop offset="1" stop-opacity="0.4"/></radialGradient>
  <rect width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}" fill="url(#vignette)"/>`;

const placeFish = (
  species: SampleSpecies,
  lengthPx: number,
  random: Random,
): string => `
  <filter id="fish-shadow" y="-20%" height="150%" color-interpolation-filters="sRGB"><feDropShadow dx="10" dy="18" stdDeviation="13" flood-opacity="0.55"/></filter>
  <g filter="url(#fish-shadow)">
    <g transform="translate(${SCENE_WIDTH / 2 + random(-50, 50)} ${random(630, 680)}) rotate(${random(-7, 7)}) scale(${lengthPx / FISH_LENGTH_UNITS}) translate(${-FISH_LENGTH_UNITS / 2} 0)">
      ${drawFish(FISH_SHAPES[species], random)}
    </g>
  </g>`;

const placeMarker = (
  marker: MarkerModel,
  pixelsPerMm: number,
  random: Random,
): string =>
  marker === 'bar'
    ? `<g transform="translate(${random(980, 1100)} 1190) rotate(${random(-4, 4)}) scale(${pixelsPerMm})">${drawBar()}</g>`
    : drawBall(
        marker,
        [random(1150, 1400), random(1160, 1200)],
        (MARKER_SPECIFICATIONS[marker].knownSizeMm / 2) * pixelsPerMm,
      );

/** Renders a scene from directly above as a JPEG file, in which the fish is exactly lengthMm long. */
export const renderSample = ({
  species,
  lengthMm,
  marker,
  ground,
  seed,
}: SampleScene): Promise<Buffer> => {
  const random = createRandom(seed);
  // A bluegill is so deep that it would reach the marker at the others' size.
  const lengthPx = random(1380, 1500) * (species === 'bluegill' ? 0.8 : 1);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}">
    ${drawGround(ground, random)}
    ${VIGNETTE}
    ${marker ? placeMarker(marker, lengthPx / lengthMm, random) : ''}
    ${species ? placeFish(species, lengthPx, random) : ''}
  </svg>`;
  return sharp(Buffer.from(svg)).blur(0.6).jpeg({quality: 82}).toBuffer();
};
