import {XMLBuilder} from 'fast-xml-parser';
import {normalizeLongitude} from './coordinates';
import {splitSegments} from './route';
import type {Trip, TripPoint} from './trip';

export const GPX_MIME_TYPE = 'application/gpx+xml';

type TripStart = Pick<Trip, 'startedAt' | 'utcOffsetMinutes'>;

const builder = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  format: true,
});

/** Returns the start as `YYYY-MM-DDTHH:mm`, in the time zone of the trip. */
export const getLocalStartTime = ({
  startedAt,
  utcOffsetMinutes,
}: TripStart): string =>
  new Date(Date.parse(startedAt) + utcOffsetMinutes * 60_000)
    .toISOString()
    .slice(0, 16);

export const getGpxFileName = (trip: TripStart): string =>
  `trip-${getLocalStartTime(trip).replace('T', '-').replace(':', '')}.gpx`;

// toFixed avoids exponents, which GPX's decimal type does not allow.
const convertPoint = ({t, lat, lon, altM}: TripPoint) => ({
  '@lat': lat.toFixed(6),
  '@lon': normalizeLongitude(lon).toFixed(6),
  ele: altM?.toFixed(1),
  time: new Date(t).toISOString(),
});

/** Returns a GPX 1.1 document with one track segment for each segment of points. */
export const formatGpx = (trip: TripStart, points: TripPoint[]): string =>
  builder.build({
    '?xml': {'@version': '1.0', '@encoding': 'UTF-8'},
    gpx: {
      '@version': '1.1',
      '@creator': 'Tailspan',
      '@xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: {time: trip.startedAt},
      trk: {
        name: `Tailspan ${getLocalStartTime(trip).replace('T', ' ')}`,
        trkseg: splitSegments(points).map(segment => ({
          trkpt: segment.map(convertPoint),
        })),
      },
    },
  });
