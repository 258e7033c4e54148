import {describeWeatherCode} from './weatherCodes';

test.each([
  [0, 'clear'],
  [3, 'overcast'],
  [45, 'fog'],
  [51, 'drizzle'],
  [65, 'rain'],
  [71, 'snow'],
  [80, 'showers'],
  [85, 'snow'],
  [99, 'thunderstorm'],
])('WMO code %i is %s', (wmoCode, expected) => {
  expect(describeWeatherCode(wmoCode)).toBe(expected);
});
