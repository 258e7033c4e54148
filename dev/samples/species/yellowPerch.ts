import {drawSpot, type FishShape} from '../drawing/fishShape';
import {repeatMarkup} from '../drawing/svg';

export const YELLOW_PERCH: FishShape = {
  back: [
    [0, -5],
    [14, -20],
    [65, -48],
    [135, -74],
    [215, -113],
    [310, -132],
    [410, -131],
    [530, -113],
    [650, -80],
    [750, -48],
    [820, -39],
    [890, -46],
  ],
  belly: [
    [0, 6],
    [16, 22],
    [70, 51],
    [150, 84],
    [250, 110],
    [350, 124],
    [440, 125],
    [545, 110],
    [650, 79],
    [750, 47],
    [820, 39],
    [890, 46],
  ],
  flankColors: [
    '#38401d',
    '#6a7028',
    '#a59d35',
    '#cdb640',
    '#dec75e',
    '#ebe0ae',
    '#f1ecd9',
  ],
  scaleSize: 9,
  fins: [
    {
      base: [
        [262, -118],
        [400, -126],
        [535, -106],
      ],
      edge: [
        [286, -192],
        [372, -222],
        [478, -194],
        [556, -124],
      ],
      rayCount: 13,
      color: '#646539',
      isSpiny: true,
    },
    {
      base: [
        [560, -100],
        [645, -76],
        [722, -50],
      ],
      edge: [
        [594, -172],
        [665, -162],
        [735, -118],
        [762, -72],
      ],
      rayCount: 15,
      color: '#85813f',
    },
    {
      base: [
        [615, 84],
        [700, 56],
      ],
      edge: [
        [664, 168],
        [722, 150],
        [744, 80],
      ],
      rayCount: 10,
      color: '#e5762a',
    },
    {
      base: [
        [305, 112],
        [340, 118],
      ],
      edge: [
        [384, 204],
        [418, 180],
        [410, 138],
      ],
      rayCount: 7,
      color: '#ec7526',
    },
    {
      base: [
        [830, -38],
        [842, 0],
        [830, 38],
      ],
      edge: [
        [974, -112],
        [1000, -88],
        [984, -42],
        [958, 0],
        [984, 42],
        [1000, 88],
        [974, 112],
      ],
      rayCount: 25,
      color: '#8c7c3c',
    },
  ],
  pectoralFin: {
    base: [
      [268, 32],
      [264, 58],
    ],
    edge: [
      [378, 26],
      [392, 56],
      [362, 84],
      [310, 88],
    ],
    rayCount: 13,
    color: '#d9ad4c',
  },
  eye: {centre: [84, -20], radius: 18, irisColor: '#a78a2b'},
  gillCover: [
    [200, -72],
    [240, -42],
    [266, -6],
    [246, 42],
    [204, 80],
    [152, 92],
  ],
  mouth: [
    [1, 0],
    [26, 8],
    [54, 20],
    [78, 30],
  ],
  drawMarkings: (mapFlank, random) =>
    repeatMarkup(7, bar =>
      repeatMarkup(20, row =>
        drawSpot(
          mapFlank(268 + bar * 90 + random(-3, 3), row * 0.037),
          [27 - row - bar * 0.6, 11],
          '#232c14',
          0.5 - row * 0.012,
        ),
      ),
    ),
};
