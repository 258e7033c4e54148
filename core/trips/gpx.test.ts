import {XMLParser} from 'fast-xml-parser';
import {formatGpx, getGpxFileName} from './gpx';
import type {TripPoint} from './trip';

const trip = {startedAt: '2026-06-07T02:30:00.000Z', utcOffsetMinutes: -360};
const point = {
  t: Date.parse(trip.startedAt),
  lat: 45.35,
  lon: -111.72,
  altM: 1500,
  segment: 0,
};

const parseSegments = (points: TripPoint[]) =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: name => ['trkseg', 'trkpt'].includes(name),
  }).parse(formatGpx(trip, points), true).gpx.trk.trkseg;

test('a point has its position, altitude and UTC time', () => {
  expect(parseSegments([point])).toEqual([
    {
      trkpt: [
        {lat: '45.350000', lon: '-111.720000', ele: 1500, time: trip.startedAt},
      ],
    },
  ]);
});

test('a pause starts a new track segment', () => {
  expect(parseSegments([point, point, {...point, segment: 1}])).toHaveLength(2);
});

test('a missing altitude is left out', () => {
  expect(formatGpx(trip, [{...point, altM: null}])).not.toContain('<ele');
});

test('the file is named after the local start time', () => {
  expect(getGpxFileName(trip)).toBe('trip-2026-06-06-2030.gpx');
});
