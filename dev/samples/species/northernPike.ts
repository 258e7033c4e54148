import {drawSpot, type FishShape} from '../drawing/fishShape';
import {repeatMarkup} from '../drawing/svg';

export const NORTHERN_PIKE: FishShape = {
  back: [
    [0, -4],
    [14, -12],
    [65, -24],
    [125, -47],
    [230, -68],
    [360, -80],
    [500, -82],
    [630, -74],
    [740, -55],
    [820, -34],
    [860, -32],
    [910, -40],
  ],
  belly: [
    [0, 5],
    [16, 15],
    [70, 32],
    [140, 52],
    [240, 70],
    [370, 84],
    [500, 87],
    [630, 77],
    [740, 55],
    [820, 34],
    [860, 32],
    [910, 40],
  ],
  flankColors: [
    '#222d1a',
    '#364726',
    '#4d6232',
    '#647840',
    '#8b9a5e',
    '#dcdcb9',
    '#f0eddb',
  ],
  scaleSize: 6,
  fins: [
    {
      base: [
        [680, -62],
        [740, -50],
        [795, -35],
      ],
      edge: [
        [718, -122],
        [775, -138],
        [822, -104],
        [828, -54],
      ],
      rayCount: 16,
      color: '#86683a',
    },
    {
      base: [
        [705, 58],
        [755, 46],
        [798, 34],
      ],
      edge: [
        [738, 116],
        [786, 130],
        [826, 98],
        [828, 52],
      ],
      rayCount: 14,
      color: '#96693a',
    },
    {
      base: [
        [480, 80],
        [510, 80],
      ],
      edge: [
        [535, 138],
        [570, 132],
        [570, 96],
      ],
      rayCount: 9,
      color: '#a97a43',
    },
    {
      base: [
        [855, -31],
        [864, 0],
        [855, 31],
      ],
      edge: [
        [978, -98],
        [1000, -82],
        [982, -40],
        [954, 0],
        [982, 40],
        [1000, 82],
        [978, 98],
      ],
      rayCount: 25,
      color: '#86633a',
    },
  ],
  pectoralFin: {
    base: [
      [250, 46],
      [240, 62],
    ],
    edge: [
      [330, 76],
      [322, 106],
      [280, 108],
    ],
    rayCount: 11,
    color: '#b47d42',
  },
  eye: {centre: [116, -24], radius: 12, irisColor: '#c2a02e'},
  gillCover: [
    [196, -48],
    [230, -24],
    [244, 6],
    [230, 38],
    [196, 58],
    [156, 62],
  ],
  mouth: [
    [3, -3],
    [40, 3],
    [85, 11],
    [118, 19],
  ],
  drawMarkings: (mapFlank, random) =>
    repeatMarkup(8, row =>
      repeatMarkup(24, column =>
        drawSpot(
          mapFlank(
            160 + column * 30 + (row % 2) * 15 + random(-7, 7),
            0.12 + row * 0.088 + random(-0.025, 0.025),
          ),
          [random(4, 7 + row * 0.7), random(2, 4.2)],
          '#dfdd9c',
          random(0.55, 0.9),
        ),
      ),
    ),
};
