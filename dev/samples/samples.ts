import type {MarkerModel} from '@tailspan/core/markers/markerModels';

export type SampleSpecies =
  | 'largemouth-bass'
  | 'rainbow-trout'
  | 'bluegill'
  | 'northern-pike'
  | 'yellow-perch';

export type SampleGround = 'dock' | 'gravel' | 'grass' | 'deck';

export interface SampleScene {
  /** Null draws no fish; lengthMm still sets the scale. */
  species: SampleSpecies | null;
  lengthMm: number;
  marker: MarkerModel | null;
  ground: SampleGround;
  /** Varies the pose, the markings and the ground. */
  seed: number;
}

export interface Sample extends SampleScene {
  /** A file in pictures/, which writeSamples.ts renders. */
  fileName: string;
  title: string;
}

const BASS = {species: 'largemouth-bass', ground: 'dock'} as const;

export const SAMPLES: Sample[] = [
  {
    ...BASS,
    fileName: 'bass-ball40.jpg',
    title: 'Bass with the orange ball',
    lengthMm: 480,
    marker: 'ball40',
    seed: 1,
  },
  {
    ...BASS,
    fileName: 'bass-bar.jpg',
    title: 'Bass with the bar',
    lengthMm: 512,
    marker: 'bar',
    ground: 'deck',
    seed: 2,
  },
  {
    ...BASS,
    fileName: 'bass-ball67.jpg',
    title: 'Bass with the tennis ball',
    lengthMm: 560,
    marker: 'ball67',
    ground: 'gravel',
    seed: 3,
  },
  {
    ...BASS,
    fileName: 'bass-no-marker.jpg',
    title: 'Bass with no marker',
    lengthMm: 450,
    marker: null,
    seed: 4,
  },
  {
    fileName: 'trout-ball40.jpg',
    title: 'Trout with the orange ball',
    species: 'rainbow-trout',
    lengthMm: 430,
    marker: 'ball40',
    ground: 'gravel',
    seed: 5,
  },
  {
    fileName: 'bluegill-ball40.jpg',
    title: 'Bluegill with the orange ball',
    species: 'bluegill',
    lengthMm: 230,
    marker: 'ball40',
    ground: 'deck',
    seed: 6,
  },
  {
    fileName: 'pike-ball67.jpg',
    title: 'Pike with the tennis ball',
    species: 'northern-pike',
    lengthMm: 860,
    marker: 'ball67',
    ground: 'dock',
    seed: 7,
  },
  {
    fileName: 'perch-bar.jpg',
    title: 'Perch with the bar',
    species: 'yellow-perch',
    lengthMm: 310,
    marker: 'bar',
    ground: 'grass',
    seed: 8,
  },
];

/** A hand-held pan over the first sample. */
export const VIDEO_SAMPLE: Sample = {
  ...SAMPLES[0],
  fileName: 'bass-ball40.mp4',
};
