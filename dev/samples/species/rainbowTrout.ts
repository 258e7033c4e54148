import {drawSpot, type FishShape} from '../drawing/fishShape';
import {repeatMarkup} from '../drawing/svg';

export const RAINBOW_TROUT: FishShape = {
  back: [
    [0, -4],
    [12, -19],
    [55, -43],
    [130, -71],
    [240, -100],
    [360, -114],
    [450, -113],
    [570, -97],
    [700, -68],
    [800, -46],
    [850, -43],
    [905, -52],
  ],
  belly: [
    [0, 5],
    [16, 21],
    [65, 47],
    [140, 76],
    [250, 104],
    [370, 119],
    [470, 118],
    [580, 102],
    [700, 72],
    [800, 46],
    [850, 43],
    [905, 52],
  ],
  flankColors: [
    '#323f30',
    '#5b6d4d',
    '#9aa384',
    '#c9aea0',
    '#cbccc0',
    '#e6e6df',
    '#f1efe9',
  ],
  scaleSize: 6,
  fins: [
    {
      base: [
        [410, -108],
        [480, -105],
        [545, -96],
      ],
      edge: [
        [468, -196],
        [520, -182],
        [580, -126],
      ],
      rayCount: 13,
      color: '#69745a',
    },
    {
      base: [
        [735, -54],
        [772, -46],
      ],
      edge: [
        [762, -82],
        [790, -84],
        [796, -64],
      ],
      rayCount: 6,
      color: '#5a664b',
    },
    {
      base: [
        [668, 74],
        [755, 48],
      ],
      edge: [
        [728, 156],
        [765, 128],
        [790, 70],
      ],
      rayCount: 11,
      color: '#a2928a',
    },
    {
      base: [
        [485, 110],
        [520, 106],
      ],
      edge: [
        [560, 174],
        [584, 154],
        [576, 116],
      ],
      rayCount: 8,
      color: '#b8978b',
    },
    {
      base: [
        [845, -42],
        [856, 0],
        [845, 42],
      ],
      edge: [
        [986, -116],
        [1000, -98],
        [986, -48],
        [970, 0],
        [986, 48],
        [1000, 98],
        [986, 116],
      ],
      rayCount: 25,
      color: '#78806a',
    },
  ],
  pectoralFin: {
    base: [
      [208, 46],
      [202, 66],
    ],
    edge: [
      [322, 72],
      [308, 100],
      [254, 104],
    ],
    rayCount: 11,
    color: '#b08f7d',
  },
  eye: {centre: [66, -15], radius: 14, irisColor: '#b7a560'},
  gillCover: [
    [160, -56],
    [194, -28],
    [206, 10],
    [192, 46],
    [160, 72],
    [124, 80],
  ],
  mouth: [
    [1, 1],
    [30, 8],
    [65, 19],
    [96, 27],
  ],
  drawMarkings: (mapFlank, random) =>
    repeatMarkup(260, () => {
      const x = random(150, 860);
      return drawSpot(
        mapFlank(x, random(0.43, 0.57)),
        [random(20, 45), random(8, 24 - x / 70)],
        '#d2566c',
        0.05,
      );
    }) +
    repeatMarkup(480, () => {
      const radius = random(1.4, 3.4);
      return drawSpot(
        mapFlank(random(110, 900), random(0, 0.85) * random(0.25, 1)),
        [radius, radius],
        '#14170f',
        random(0.6, 0.9),
      );
    }),
};
