export type Coordinates = [x: number, y: number];

/** Returns a number between min and max. */
export type Random = (min: number, max: number) => number;

/** A Lehmer generator, so that one seed always draws the same picture. */
export const createRandom = (seed: number): Random => {
  const modulus = 2 ** 31 - 1;
  let state = Math.ceil(Math.abs(Math.sin(seed + 0.5)) * (modulus - 1));
  return (min, max) => {
    state = (state * 48271) % modulus;
    return min + ((max - min) * state) / modulus;
  };
};

export const pickRandom = <Item>(random: Random, items: Item[]): Item =>
  items[Math.floor(random(0, items.length))];

export const repeatMarkup = (
  count: number,
  drawItem: (index: number) => string,
): string =>
  Array.from({length: count}, (_, index) => drawItem(index)).join('');

export const formatPoints = (points: Coordinates[]): string =>
  points.map(([x, y]) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');

/** Evaluates the smooth curve y(x) through control points that are sorted by x. */
export const evaluateProfile = (points: Coordinates[], x: number): number => {
  const lastIndex = points.length - 1;
  const getSlope = (index: number): number => {
    const before = points[Math.max(index - 1, 0)];
    const after = points[Math.min(index + 1, lastIndex)];
    return (after[1] - before[1]) / (after[0] - before[0]);
  };
  const index = Math.min(
    Math.max(
      points.findLastIndex(point => point[0] <= x),
      0,
    ),
    lastIndex - 1,
  );
  const [startX, startY] = points[index];
  const [endX, endY] = points[index + 1];
  const span = endX - startX;
  const t = (x - startX) / span;
  return (
    startY +
    (endY - startY) * t * t * (3 - 2 * t) +
    span * t * (1 - t) * (getSlope(index) * (1 - t) - getSlope(index + 1) * t)
  );
};

/** Evaluates the smooth curve through the points, at a fraction from 0 to 1. */
export const evaluateCurve = (
  points: Coordinates[],
  fraction: number,
): Coordinates => {
  const evaluateAxis = (axis: 0 | 1): number =>
    evaluateProfile(
      points.map((point, index) => [index, point[axis]]),
      fraction * (points.length - 1),
    );
  return [evaluateAxis(0), evaluateAxis(1)];
};

/** Returns the colour at a fraction along evenly spaced #rrggbb stops. */
export const interpolateColor = (stops: string[], fraction: number): string => {
  const channels = [1, 3, 5].map(offset =>
    evaluateProfile(
      stops.map((stop, index) => [
        index,
        parseInt(stop.slice(offset, offset + 2), 16),
      ]),
      fraction * (stops.length - 1),
    ),
  );
  return `rgb(${channels.map(Math.round).join()})`;
};

export const defineBlur = (id: string, deviation: number): string =>
  `<filter id="${id}" x="-30%" y="-60%" width="160%" height="220%" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="${deviation}"/></filter>`;
