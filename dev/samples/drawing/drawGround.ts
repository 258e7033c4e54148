import type {SampleGround} from '../samples';
import {pickRandom, type Random, repeatMarkup} from './svg';

export const SCENE_WIDTH = 2048;
export const SCENE_HEIGHT = 1536;

const PLANK_HEIGHT = 290;

const fillScene = (color: string): string =>
  `<rect width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}" fill="${color}"/>`;

const pickPosition = (random: Random): string =>
  `${random(-40, SCENE_WIDTH + 40).toFixed(1)} ${random(-40, SCENE_HEIGHT + 40).toFixed(1)}`;

const drawPlank = (top: number, random: Random): string => {
  const grain = repeatMarkup(330, () => {
    const length = random(150, 700);
    return `<path d="M${random(-500, SCENE_WIDTH)} ${top + random(0, PLANK_HEIGHT)}q${length / 2} ${random(-7, 7)} ${length} 0t${length} 0" fill="none" stroke="${pickRandom(random, ['#3f3329', '#5a4a3b', '#d5c8b6'])}" stroke-width="${random(0.8, 2.2) ** 2}" stroke-opacity="${random(0.04, 0.24)}"/>`;
  });
  const screws = repeatMarkup(
    4,
    index =>
      `<g transform="translate(${(index < 2 ? 150 : 1890) + random(-8, 8)} ${top + 70 + (index % 2) * 150}) rotate(${random(0, 90)})"><circle r="11" fill="#55524e" stroke="#332b24" stroke-width="3"/><path d="M-6 0H6M0 -6V6" stroke="#1e1b18" stroke-width="2.5"/></g>`,
  );
  return `<rect y="${top}" width="${SCENE_WIDTH}" height="${PLANK_HEIGHT}" fill="${pickRandom(random, ['#9c8b77', '#a5947f', '#93836f', '#a08d76'])}"/>${grain}${screws}
    <rect y="${top}" width="${SCENE_WIDTH}" height="13" fill="#211b16"/>
    <rect y="${top + 13}" width="${SCENE_WIDTH}" height="4" fill="#d8ccbb" fill-opacity="0.5"/>`;
};

const drawDock = (random: Random): string => {
  const firstTop = random(-200, -20);
  return repeatMarkup(6, index =>
    drawPlank(firstTop + index * PLANK_HEIGHT, random),
  );
};

const drawGravel = (random: Random): string =>
  '<radialGradient id="pebble" cx="0.38" cy="0.3" r="0.75"><stop stop-color="#fff" stop-opacity="0.2"/><stop offset="0.55" stop-color="#444" stop-opacity="0.08"/><stop offset="1" stop-opacity="0.5"/></radialGradient>' +
  fillScene('#38342f') +
  repeatMarkup(7000, () => {
    const radius = 8 + random(0, 5.2) * random(1, 6);
    const ellipse = `rx="${radius}" ry="${radius * random(0.6, 0.9)}" transform="translate(${pickPosition(random)}) rotate(${random(-60, 60)})"`;
    const color = pickRandom(random, [
      '#77756f',
      '#8b857a',
      '#63656a',
      '#978f82',
      '#71675c',
      '#55565a',
    ]);
    return `<ellipse ${ellipse} fill="${color}"/><ellipse ${ellipse} fill="url(#pebble)"/>`;
  });

const drawGrass = (random: Random): string =>
  fillScene('#23301a') +
  repeatMarkup(16000, () => {
    const color = pickRandom(random, [
      '#34522a',
      '#416332',
      '#2a4322',
      '#51733c',
      '#69794a',
    ]);
    return `<path d="M${pickPosition(random)}q${random(-20, 20)} -30 ${random(-55, 55)} ${random(-85, -15)}" fill="none" stroke="${color}" stroke-width="${random(2, 5.5)}" stroke-linecap="round"/>`;
  });

/** The grooved foam of a boat's deck. */
const drawDeck = (random: Random): string => {
  const firstTop = random(0, 150);
  return (
    fillScene('#77858f') +
    repeatMarkup(
      14000,
      () =>
        `<path d="M${pickPosition(random)}h${random(4, 34)}" stroke="${pickRandom(random, ['#39444d', '#c3ced6'])}" stroke-width="${random(1, 3)}" stroke-opacity="${random(0.08, 0.26)}"/>`,
    ) +
    repeatMarkup(
      9,
      index =>
        `<rect x="-5" y="${firstTop + index * 180}" width="${SCENE_WIDTH + 10}" height="15" fill="#252c33" stroke="#4d5861" stroke-width="4"/>`,
    )
  );
};

const GROUND_PAINTERS: Record<SampleGround, (random: Random) => string> = {
  dock: drawDock,
  gravel: drawGravel,
  grass: drawGrass,
  deck: drawDeck,
};

export const drawGround = (ground: SampleGround, random: Random): string =>
  GROUND_PAINTERS[ground](random);
