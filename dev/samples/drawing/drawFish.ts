import {drawFin} from './drawFin';
import {drawHead} from './drawHead';
import {createFlankMapper, drawSpot, type FishShape} from './fishShape';
import {
  type Coordinates,
  defineBlur,
  evaluateProfile,
  formatPoints,
  interpolateColor,
  type Random,
  repeatMarkup,
} from './svg';

const CONTOUR_SEGMENT_COUNT = 120;
const COLOR_BAND_COUNT = 70;

const getBodyLength = ({back}: FishShape): number => back[back.length - 1][0];

/** Returns the polygon between two flank fractions, along the whole body. */
const getBandPoints = (
  shape: FishShape,
  top: number,
  bottom: number,
): string => {
  const mapFlank = createFlankMapper(shape);
  const traceContour = (fraction: number): Coordinates[] =>
    Array.from({length: CONTOUR_SEGMENT_COUNT + 1}, (_, index) =>
      mapFlank(
        getBodyLength(shape) * (index / CONTOUR_SEGMENT_COUNT) ** 1.5,
        fraction,
      ),
    );
  return formatPoints([
    ...traceContour(top),
    ...traceContour(bottom).reverse(),
  ]);
};

const drawFlank = (shape: FishShape): string =>
  repeatMarkup(COLOR_BAND_COUNT, index => {
    const fraction = index / COLOR_BAND_COUNT;
    return `<polygon points="${getBandPoints(shape, fraction - 0.02, fraction + 0.04)}" fill="${interpolateColor(shape.flankColors, fraction)}"/>`;
  });

const drawScales = (shape: FishShape, random: Random): string => {
  const mapFlank = createFlankMapper(shape);
  const getDepth = (x: number): number => mapFlank(x, 1)[1] - mapFlank(x, 0)[1];
  const gillProfile = shape.gillCover.map(([x, y]): Coordinates => [y, x]);
  const columnWidth = shape.scaleSize * 0.55;
  const rowCount = Math.round(getDepth(400) / shape.scaleSize);
  return repeatMarkup(Math.floor(getBodyLength(shape) / columnWidth), column =>
    repeatMarkup(rowCount + 1, row => {
      const [x, y] = mapFlank(
        column * columnWidth + random(-0.6, 0.6),
        (row + (column % 2) / 2 + random(-0.06, 0.06)) / rowCount,
      );
      if (
        x < Math.max(evaluateProfile(gillProfile, y), shape.gillCover[0][0])
      ) {
        return '';
      }
      const height = Math.max(getDepth(x) / rowCount, shape.scaleSize * 0.5);
      const bulge = shape.scaleSize * 0.65;
      return `<path d="M${x} ${y - height / 2}c${bulge} 0 ${bulge} ${height} 0 ${height}" fill="${random(0, 1) < 0.6 ? '#fffbe0' : '#1c2010'}" fill-opacity="${random(0, 0.17)}" stroke="#1c2010" stroke-opacity="${random(0.1, 0.32) * (1.25 - row / rowCount)}" stroke-width="${shape.scaleSize / 10}"/>`;
    }),
  );
};

/** Shades the rim and adds the sheen and glints of wet skin. */
const drawLighting = (shape: FishShape, random: Random): string => {
  const mapFlank = createFlankMapper(shape);
  const glints = repeatMarkup(260, () =>
    drawSpot(
      mapFlank(
        random(30, 420) + random(0, 400),
        0.16 + random(0, 0.09) + random(0, 0.09),
      ),
      [random(0.5, 2.4), random(0.4, 1.2)],
      '#ffffff',
      random(0.1, 0.6),
    ),
  );
  return `<g filter="url(#fish-wide-blur)">
    <polygon points="${getBandPoints(shape, 0, 1)}" fill="none" stroke="#12140c" stroke-width="20" stroke-opacity="0.42"/>
    <polygon points="${getBandPoints(shape, 0.2, 0.3)}" fill="#ffffff" fill-opacity="0.2"/>
  </g>${glints}`;
};

export const drawFish = (shape: FishShape, random: Random): string => {
  const bodyLength = getBodyLength(shape);
  const mapFlank = createFlankMapper(shape);
  const lateralLine = Array.from({length: 30}, (_, index) =>
    mapFlank(260 + index * 20, 0.3 + 0.2 * (index / 29) ** 2),
  );
  return `${defineBlur('fish-blur', 3)}${defineBlur('fish-wide-blur', 9)}
  <filter id="mottle" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency="0.11"/>
    <feDisplacementMap in="SourceGraphic" scale="${shape.scaleSize ** 2 / 7}" xChannelSelector="R" yChannelSelector="G"/>
    <feGaussianBlur stdDeviation="${shape.scaleSize / 9}"/>
  </filter>
  <linearGradient id="tail-fade" gradientUnits="userSpaceOnUse" x1="${bodyLength - 40}" x2="${bodyLength}"><stop stop-color="#fff"/><stop offset="1" stop-color="#000"/></linearGradient>
  <mask id="body"><polygon points="${getBandPoints(shape, 0, 1)}" fill="url(#tail-fade)"/></mask>
  ${shape.fins.map(fin => drawFin(fin, random, 0.97)).join('')}
  <g mask="url(#body)">
    ${drawFlank(shape)}
    <g filter="url(#mottle)">${shape.drawMarkings(mapFlank, random)}</g>
    ${drawScales(shape, random)}
    <polyline points="${formatPoints(lateralLine)}" fill="none" stroke="#1c2010" stroke-opacity="0.3" stroke-width="1.5" stroke-dasharray="5 2"/>
    ${drawLighting(shape, random)}
    ${drawHead(shape)}
  </g>
  ${drawFin(shape.pectoralFin, random, 0.6)}`;
};
