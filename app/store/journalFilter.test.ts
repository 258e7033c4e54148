import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {
  accountSlice,
  selectActiveSerial,
  setActiveSerial,
  switchAccount,
} from './account';
import {
  journalFilterSlice,
  selectActiveFilterCount,
  setDayRange,
  setSearchText,
  toggleSpeciesFilter,
} from './journalFilter';

const getStateAfter = (...actions: any[]) => {
  const store = configureStore({
    reducer: combineSlices(accountSlice, journalFilterSlice),
  });
  actions.forEach(action => store.dispatch(action));
  return store.getState();
};

test('a date range counts as one filter', () => {
  const state = getStateAfter(
    setDayRange({fromDay: '2026-05-01', toDay: '2026-05-31'}),
  );
  expect(selectActiveFilterCount(state)).toBe(1);
});

test('blank search text does not count as a filter', () => {
  expect(selectActiveFilterCount(getStateAfter(setSearchText('  ')))).toBe(0);
});

test('toggling a species twice removes it from the filter', () => {
  const state = getStateAfter(
    toggleSpeciesFilter('bluegill'),
    toggleSpeciesFilter('walleye'),
    toggleSpeciesFilter('bluegill'),
  );
  expect(state.journalFilter.speciesCodes).toEqual(['walleye']);
});

test('the next account inherits neither the filter nor the active product', () => {
  const state = getStateAfter(
    switchAccount('first'),
    setSearchText('old bridge'),
    setActiveSerial('B40-7K2-M9X'),
    switchAccount('second'),
  );
  expect(selectActiveFilterCount(state)).toBe(0);
  expect(selectActiveSerial(state)).toBeNull();
});
