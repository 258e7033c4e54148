import {parseCoordinates} from './coordinateForm';

test.each([
  '-111.72',
  ' -111,72 ',
  '−111.72°',
  '111.72 w',
  'W 111.72',
  '111.72°W',
])('reads the longitude "%s"', lon => {
  expect(parseCoordinates({lat: '45.35 N', lon})).toEqual({
    lat: 45.35,
    lon: -111.72,
  });
});

test.each(['', '91', '45 W', '-45 S', '45.3.5', '1e1', '45° 21′'])(
  'rejects the latitude "%s"',
  lat => {
    expect(parseCoordinates({lat, lon: '10'})).toBeNull();
  },
);
