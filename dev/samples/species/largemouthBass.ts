import {drawSpot, type FishShape} from '../drawing/fishShape';
import {repeatMarkup} from '../drawing/svg';

export const LARGEMOUTH_BASS: FishShape = {
  back: [
    [0, -5],
    [14, -19],
    [60, -42],
    [130, -72],
    [220, -112],
    [320, -135],
    [410, -139],
    [520, -126],
    [630, -95],
    [730, -60],
    [800, -51],
    [880, -58],
  ],
  belly: [
    [0, 6],
    [16, 24],
    [70, 59],
    [150, 95],
    [250, 123],
    [350, 139],
    [440, 141],
    [540, 126],
    [640, 94],
    [730, 59],
    [800, 50],
    [880, 58],
  ],
  flankColors: [
    '#2a3519',
    '#485a27',
    '#738441',
    '#9aa667',
    '#c3c89b',
    '#e6e5cd',
    '#efecdd',
  ],
  scaleSize: 11,
  fins: [
    {
      base: [
        [335, -128],
        [430, -132],
        [520, -120],
      ],
      edge: [
        [356, -160],
        [415, -191],
        [485, -177],
        [541, -141],
      ],
      rayCount: 10,
      color: '#5d6838',
      isSpiny: true,
    },
    {
      base: [
        [520, -120],
        [620, -92],
        [705, -60],
      ],
      edge: [
        [550, -165],
        [625, -184],
        [710, -156],
        [757, -112],
        [748, -76],
      ],
      rayCount: 16,
      color: '#626b3b',
    },
    {
      base: [
        [590, 105],
        [650, 82],
        [708, 60],
      ],
      edge: [
        [612, 145],
        [680, 174],
        [742, 138],
        [752, 80],
      ],
      rayCount: 13,
      color: '#95976a',
    },
    {
      base: [
        [305, 125],
        [345, 132],
      ],
      edge: [
        [372, 202],
        [408, 188],
        [412, 150],
      ],
      rayCount: 7,
      color: '#bdbb92',
    },
    {
      base: [
        [815, -50],
        [828, 0],
        [815, 50],
      ],
      edge: [
        [972, -128],
        [1000, -98],
        [991, -48],
        [974, 0],
        [991, 48],
        [1000, 98],
        [972, 128],
      ],
      rayCount: 25,
      color: '#666c3e',
    },
  ],
  pectoralFin: {
    base: [
      [296, 38],
      [292, 66],
    ],
    edge: [
      [404, 42],
      [416, 72],
      [384, 100],
      [336, 100],
    ],
    rayCount: 13,
    color: '#b3ad72',
  },
  eye: {centre: [98, -27], radius: 17, irisColor: '#7d6424'},
  gillCover: [
    [222, -76],
    [268, -44],
    [296, -4],
    [276, 48],
    [228, 92],
    [170, 106],
  ],
  mouth: [
    [3, -6],
    [40, 8],
    [90, 32],
    [132, 48],
  ],
  drawMarkings: (mapFlank, random) =>
    repeatMarkup(170, () =>
      drawSpot(
        mapFlank(random(150, 860), random(0.02, 0.36)),
        [random(4, 13), random(3, 8)],
        '#222d14',
        random(0.15, 0.45),
      ),
    ) +
    repeatMarkup(23, index =>
      drawSpot(
        mapFlank(305 + index * 25, 0.49 + random(-0.025, 0.025)),
        [random(13, 21), random(11, 29 - index * 0.6)],
        '#1b2412',
        random(0.6, 0.85),
      ),
    ) +
    repeatMarkup(60, () =>
      drawSpot(
        mapFlank(random(320, 800), random(0.58, 0.76)),
        [random(2, 6), random(2, 4)],
        '#2d381b',
        random(0.2, 0.5),
      ),
    ) +
    drawSpot([205, -14], [85, 9], '#222d14', 0.5) +
    drawSpot([200, 20], [58, 6], '#222d14', 0.28),
};
