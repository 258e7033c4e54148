import type {Fin} from './fishShape';
import {
  type Coordinates,
  evaluateCurve,
  formatPoints,
  type Random,
  repeatMarkup,
} from './svg';

export const drawFin = (fin: Fin, random: Random, opacity: number): string => {
  const getRayPoint = (rayIndex: number, reach: number): Coordinates => {
    const fraction = rayIndex / (fin.rayCount - 1);
    return evaluateCurve(
      [evaluateCurve(fin.base, fraction), evaluateCurve(fin.edge, fraction)],
      reach,
    );
  };
  const rayIndexes = Array.from({length: fin.rayCount}, (_, index) => index);
  const membraneReach = fin.isSpiny ? 0.8 : 0.99;
  const edge = rayIndexes
    .flatMap(index => [
      getRayPoint(index, 1),
      getRayPoint(index + 0.5, membraneReach),
    ])
    .slice(0, -1);
  const drawBand = (reach: number, attributes: string): string =>
    `<polygon points="${formatPoints([...edge, ...rayIndexes.toReversed().map(index => getRayPoint(index, reach))])}" ${attributes}/>`;
  const drawRay = (index: number, color: string, width: number): string =>
    `<polyline points="${formatPoints([getRayPoint(index, 0), getRayPoint(index, Number.isInteger(index) ? 1 : membraneReach)])}" stroke="${color}" stroke-width="${width}" stroke-opacity="${random(0.18, 0.42)}"/>`;
  return (
    drawBand(0, `fill="${fin.color}" fill-opacity="${opacity}"`) +
    repeatMarkup(10, index =>
      drawBand(0.3 + index * 0.05, 'fill="#14120a" fill-opacity="0.03"'),
    ) +
    repeatMarkup(fin.rayCount, index =>
      drawRay(index, '#17150c', fin.isSpiny ? 3 : 1.7),
    ) +
    repeatMarkup(fin.rayCount - 1, index =>
      drawRay(index + 0.3, '#efe9c9', 0.9),
    )
  );
};
