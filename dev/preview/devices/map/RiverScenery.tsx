import {geoPath, type GeoProjection} from 'd3-geo';
import {applyOffset} from '@tailspan/core/trips/coordinates';
import {getBankCoordinates} from '../../../replay/riverRoute';

const PALETTES = {
  light: {
    woods: '#DCE8CF',
    meadow: '#E6EEDA',
    shore: '#EFE8CF',
    water: '#A9D2E8',
  },
  dark: {
    woods: '#213028',
    meadow: '#27332B',
    shore: '#38382E',
    water: '#17425F',
  },
};

const SOUTH_END_M = -1500;
const LENGTH_M = 6000;
const STEP_M = 10;
const NORTH_OFFSETS_M = Array.from(
  {length: LENGTH_M / STEP_M + 1},
  (_, index) => SOUTH_END_M + index * STEP_M,
);

type GetOffsetM = (northM: number) => number;

/** Returns a band between two edges, each given as an offset to the east of the bank. */
const createBand = (getWestOffsetM: GetOffsetM, getEastOffsetM: GetOffsetM) => {
  const listEdgePoints = (getOffsetM: GetOffsetM) =>
    NORTH_OFFSETS_M.map(northM => {
      const {lat, lon} = applyOffset(getBankCoordinates(northM), {
        eastM: getOffsetM(northM),
        northM: 0,
      });
      return [lon, lat];
    });
  // d3-geo requires a closed, clockwise ring.
  const ring = [
    ...listEdgePoints(getWestOffsetM),
    ...listEdgePoints(getEastOffsetM).reverse(),
  ];
  return {type: 'Polygon' as const, coordinates: [[...ring, ring[0]]]};
};

const createWave =
  (meanM: number, amplitudeM: number, scaleM: number): GetOffsetM =>
  northM =>
    meanM + amplitudeM * Math.sin(northM / scaleM);

const BANDS = [
  {
    name: 'woods',
    shape: createBand(createWave(-480, 150, 230), createWave(520, 170, 170)),
  },
  {
    name: 'meadow',
    shape: createBand(createWave(-190, 90, 130), createWave(260, 80, 210)),
  },
  {
    name: 'shore',
    shape: createBand(createWave(6, 12, 70), createWave(118, 26, 140)),
  },
  {
    name: 'water',
    shape: createBand(createWave(24, 4, 50), createWave(98, 20, 140)),
  },
] as const;

interface RiverSceneryProps {
  projection: GeoProjection;
  isDark: boolean;
}

/** The imaginary river that the replayed route and the demo angler's catches follow. */
export const RiverScenery = ({projection, isDark}: RiverSceneryProps) => {
  const palette = isDark ? PALETTES.dark : PALETTES.light;
  const drawPath = geoPath(projection);
  return BANDS.map(({name, shape}) => (
    <path key={name} d={drawPath(shape) ?? ''} fill={palette[name]} />
  ));
};
