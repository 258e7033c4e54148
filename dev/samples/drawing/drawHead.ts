import {drawSpot, type FishShape} from './fishShape';
import {type Coordinates, evaluateCurve, formatPoints} from './svg';

const CURVE_SEGMENT_COUNT = 24;

const sampleCurve = (points: Coordinates[]): Coordinates[] =>
  Array.from({length: CURVE_SEGMENT_COUNT + 1}, (_, index) =>
    evaluateCurve(points, index / CURVE_SEGMENT_COUNT),
  );

/** A fold of skin: a soft shadow, a dark line and a lit rim. */
const drawCrease = (points: Coordinates[], opacity: number): string => {
  const curve = `points="${formatPoints(points)}" fill="none" stroke-linecap="round" stroke-linejoin="round"`;
  return `<g opacity="${opacity}">
    <polyline ${curve} stroke="#15130a" stroke-width="7" opacity="0.5" transform="translate(3 2)" filter="url(#fish-blur)"/>
    <polyline ${curve} stroke="#f6f2d8" stroke-width="2.5" opacity="0.4" transform="translate(-2 -1.5)"/>
    <polyline ${curve} stroke="#1b180d" stroke-width="1.6"/>
  </g>`;
};

const drawEye = ({
  centre: [x, y],
  radius,
  irisColor,
}: FishShape['eye']): string => `
  <radialGradient id="iris"><stop offset="0.55" stop-color="#ead999"/><stop offset="0.68" stop-color="${irisColor}"/><stop offset="1" stop-color="#2b2410"/></radialGradient>
  <circle cx="${x}" cy="${y}" r="${radius * 1.3}" fill="#1c1a0c" opacity="0.55" filter="url(#fish-blur)"/>
  <circle cx="${x}" cy="${y}" r="${radius}" fill="url(#iris)" stroke="#d9d6ae" stroke-opacity="0.35" stroke-width="1.5"/>
  ${drawSpot([x - 0.5, y], [radius * 0.6, radius * 0.55], '#05070a', 1)}
  ${drawSpot([x - radius * 0.3, y - radius * 0.35], [radius * 0.24, radius * 0.15], '#ffffff', 0.8)}`;

export const drawHead = ({gillCover, mouth, eye}: FishShape): string => {
  const gillEdge = sampleCurve(gillCover);
  const cheekEdge = gillEdge
    .slice(4)
    .map(([x, y]): Coordinates => [x * 0.76, y * 0.72]);
  const gape = sampleCurve(mouth);
  const upperJaw = gape.map(([x, y]): Coordinates => [
    x * 1.06 + 3,
    y - 5 - x * 0.14,
  ]);
  const lowerLip = gape.map(([x, y]): Coordinates => [x * 0.9, y + 8]);
  return (
    drawCrease(gillEdge, 0.75) +
    drawCrease(cheekEdge, 0.3) +
    drawCrease([...upperJaw, ...gape.slice(-1)], 0.4) +
    drawCrease(lowerLip, 0.2) +
    drawCrease(gape, 1) +
    drawEye(eye)
  );
};
