import {createSampleTrip} from '../../../dev/replay/sampleTrip';
import {filterTrips} from './routeLines';

// The evening of June 6 at the trip's UTC-6.
const {trip} = createSampleTrip({startedAt: '2026-06-07T02:00:00Z'});
const NO_FILTER = {speciesCodes: [], searchText: ''};

test('the date filter uses the local day of a trip', () => {
  expect(filterTrips([trip], {...NO_FILTER, toDay: '2026-06-06'}, [])).toEqual([
    trip,
  ]);
  expect(
    filterTrips([trip], {...NO_FILTER, fromDay: '2026-06-07'}, []),
  ).toEqual([]);
});

test('the species filter keeps only trips with a matching catch', () => {
  const trips = [trip, {...trip, id: 'other'}];

  expect(
    filterTrips(trips, {...NO_FILTER, speciesCodes: ['bluegill']}, [
      {tripId: trip.id},
    ]),
  ).toEqual([trip]);
});

test('a trip without a route is left out', () => {
  expect(filterTrips([{...trip, route: []}], NO_FILTER, [])).toEqual([]);
});
