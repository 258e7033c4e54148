import {geoPath, GeoProjection} from 'd3-geo';
import {feature} from 'topojson-client';
import type {Topology} from 'topojson-specification';
import atlas from 'world-atlas/countries-110m.json';
import {convertToRadians} from '@tailspan/core/trips/coordinates';
import type {MapCamera} from '../../../../app/device/mapView';
import {getWorldSize} from '../../../../app/views/map/mercator';
import {RiverScenery} from './RiverScenery';

const PALETTES = {
  light: {
    water: '#BFDDEC',
    land: '#EDF0E6',
    border: '#B7BFAC',
    grid: '#1C1D1F',
    text: '#3F4448',
  },
  dark: {
    water: '#12354D',
    land: '#262B2A',
    border: '#4B5450',
    grid: '#FFFFFF',
    text: '#C9CDD1',
  },
};
const EQUATOR_LENGTH_M = 40_075_017;
const MAX_SCALE_BAR_WIDTH = 100;
const GRID_CELLS_PER_TILE = 2;
const MINOR_GRID_FRACTIONS = [0.25, 0.5, 0.75];

const topology = atlas as unknown as Topology;
const countries = feature(topology, topology.objects.countries);

const getScaleBar = ({center, zoom}: MapCamera) => {
  const metersPerPixel =
    (EQUATOR_LENGTH_M * Math.cos(convertToRadians(center.lat))) /
    getWorldSize(zoom);
  const maxLengthM = MAX_SCALE_BAR_WIDTH * metersPerPixel;
  const magnitude = 10 ** Math.floor(Math.log10(maxLengthM));
  const lengthM =
    magnitude * ([5, 2].find(digit => digit * magnitude <= maxLengthM) ?? 1);
  return {
    width: lengthM / metersPerPixel,
    label: lengthM < 1000 ? `${lengthM} m` : `${lengthM / 1000} km`,
  };
};

interface BasemapProps {
  projection: GeoProjection;
  camera: MapCamera;
  height: number;
  gridId: string;
  isDark: boolean;
}

/** Natural Earth's country outlines under a grid, with a scale bar. */
export const Basemap = ({
  projection,
  camera,
  height,
  gridId,
  isDark,
}: BasemapProps) => {
  const palette = isDark ? PALETTES.dark : PALETTES.light;
  const cellSize = getWorldSize(camera.zoom % 1) / GRID_CELLS_PER_TILE;
  const [originX, originY] = projection([0, 0])!;
  const scaleBar = getScaleBar(camera);
  const drawGridLines = (fractions: number[]) =>
    fractions
      .map(fraction => fraction * cellSize)
      .map(offset => `M${offset} 0V${cellSize}M0 ${offset}H${cellSize}`)
      .join('');

  return (
    <>
      <pattern
        id={gridId}
        x={originX % cellSize}
        y={originY % cellSize}
        width={cellSize}
        height={cellSize}
        patternUnits="userSpaceOnUse"
        stroke={palette.grid}>
        <path d={drawGridLines([0, 1])} opacity={0.14} />
        <path d={drawGridLines(MINOR_GRID_FRACTIONS)} opacity={0.05} />
      </pattern>
      <rect width="100%" height="100%" fill={palette.water} />
      <path
        d={geoPath(projection)(countries) ?? ''}
        fill={palette.land}
        stroke={palette.border}
      />
      <RiverScenery projection={projection} isDark={isDark} />
      <rect width="100%" height="100%" fill={`url(#${gridId})`} />
      <g transform={`translate(16 ${height - 14})`}>
        <path
          d={`M0 -5V0H${scaleBar.width}V-5`}
          fill="none"
          stroke={palette.text}
          strokeWidth={1.5}
        />
        <text
          x={5}
          y={-6}
          fill={palette.text}
          fontSize={11}
          fontFamily="system-ui, sans-serif">
          {scaleBar.label}
        </text>
      </g>
    </>
  );
};
