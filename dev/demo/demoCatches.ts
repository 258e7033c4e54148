import path from 'node:path';
import type {MarkerModel} from '@tailspan/core/markers/markerModels';
import type {SampleScene, SampleSpecies} from '../samples/samples';

export interface DemoCatch extends SampleScene {
  species: SampleSpecies;
  marker: MarkerModel;
  daysAgo: number;
  /** The hour of the day at the river, with a fraction. */
  localHour: number;
  /** How far downstream from the start of the preview's river. */
  downstreamM: number;
  isOnTrip?: boolean;
  notes?: string;
}

export interface DemoAngler {
  displayName: string;
  catches: DemoCatch[];
  /** Publishes the angler's recent catches with this caption. */
  caption?: string;
}

const BASS = {species: 'largemouth-bass', marker: 'ball40'} as const;
const TROUT = {species: 'rainbow-trout', marker: 'ball40'} as const;
const BLUEGILL = {species: 'bluegill', marker: 'ball40'} as const;
const PIKE = {species: 'northern-pike', marker: 'ball67'} as const;
const PERCH = {species: 'yellow-perch', marker: 'bar'} as const;

// Every catch has its own seed, because a contest accepts each picture only once.
// prettier-ignore
export const DEMO_ANGLER: DemoAngler = {
  displayName: 'Sam Rivera',
  caption: 'Four species before ten o’clock. All of them swam off strong.',
  catches: [
    {...TROUT, lengthMm: 545, ground: 'gravel', seed: 101, daysAgo: 1, localHour: 9.3, downstreamM: 1120, isOnTrip: true, notes: 'Olive woolly bugger, swung through the tail of the pool. Three jumps.'},
    {...BASS, lengthMm: 505, ground: 'dock', seed: 102, daysAgo: 1, localHour: 8.55, downstreamM: 820, isOnTrip: true, notes: 'White spinnerbait along the weed edge.'},
    {...PERCH, lengthMm: 295, ground: 'deck', seed: 103, daysAgo: 1, localHour: 7.7, downstreamM: 480, isOnTrip: true},
    {...PIKE, lengthMm: 815, ground: 'gravel', seed: 104, daysAgo: 1, localHour: 6.95, downstreamM: 180, isOnTrip: true, notes: 'Followed the spoon twice and took it at my feet.'},
    {...BLUEGILL, lengthMm: 215, ground: 'dock', seed: 105, daysAgo: 16, localHour: 18.4, downstreamM: 1500, notes: 'Foam spider under the willows.'},
    {...BASS, lengthMm: 430, ground: 'grass', seed: 106, daysAgo: 16, localHour: 17.2, downstreamM: 1510},
    {...TROUT, lengthMm: 380, ground: 'grass', seed: 107, daysAgo: 45, localHour: 7.25, downstreamM: -170, notes: 'Size 16 pheasant tail, dead drift.'},
    {...PIKE, lengthMm: 930, ground: 'deck', seed: 108, daysAgo: 82, localHour: 18.8, downstreamM: 1490, notes: 'Jointed swimbait at dusk. Bring the bigger net.'},
    {...PERCH, lengthMm: 250, ground: 'dock', seed: 109, daysAgo: 83, localHour: 7.6, downstreamM: -160},
    {...BASS, lengthMm: 395, ground: 'deck', seed: 110, daysAgo: 120, localHour: 6.5, downstreamM: 1505, notes: 'Topwater frog at first light.'},
  ],
};

// prettier-ignore
export const DEMO_RIVALS: DemoAngler[] = [
  {
    displayName: 'Marta Okafor',
    caption: 'Slow start, and then the wind turned.',
    catches: [
      {...PIKE, lengthMm: 965, ground: 'dock', seed: 111, daysAgo: 2, localHour: 16.2, downstreamM: 2400},
      {...BASS, lengthMm: 530, ground: 'deck', seed: 112, daysAgo: 2, localHour: 17.1, downstreamM: 2500},
    ],
  },
  {
    displayName: 'Jonas Lindqvist',
    caption: 'Ultralight gear makes every fish a big one.',
    catches: [
      {...BLUEGILL, lengthMm: 240, ground: 'grass', seed: 113, daysAgo: 3, localHour: 12.5, downstreamM: 3100},
      {...BASS, lengthMm: 445, ground: 'gravel', seed: 114, daysAgo: 3, localHour: 14, downstreamM: 3300},
    ],
  },
  {
    displayName: 'Priya Nair',
    catches: [
      {...TROUT, lengthMm: 600, ground: 'deck', seed: 115, daysAgo: 4, localHour: 8.1, downstreamM: -900},
      {...BASS, lengthMm: 410, ground: 'dock', seed: 116, daysAgo: 4, localHour: 10.6, downstreamM: -700},
    ],
  },
  {
    displayName: 'Walt Kowalski',
    catches: [
      {...BASS, lengthMm: 560, ground: 'grass', seed: 117, daysAgo: 2, localHour: 6.3, downstreamM: 4000},
    ],
  },
  {
    displayName: 'Lucía Ferrer',
    catches: [
      {...PERCH, lengthMm: 265, ground: 'gravel', seed: 118, daysAgo: 1, localHour: 15.4, downstreamM: 5200},
    ],
  },
];

export const ALL_DEMO_CATCHES = [DEMO_ANGLER, ...DEMO_RIVALS].flatMap(
  ({catches}) => catches,
);

/** The file that writeDemoPictures.ts renders for this catch. */
export const getDemoPicturePath = ({species, seed}: DemoCatch): string =>
  path.join(__dirname, 'pictures', `${seed}-${species}.jpg`);
