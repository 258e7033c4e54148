import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {switchAccount} from './account';

/** Shared by the Journal and the Map. Days are inclusive and formatted YYYY-MM-DD. */
export interface JournalFilter {
  speciesCodes: string[];
  fromDay?: string;
  toDay?: string;
  searchText: string;
}

type DayRange = Pick<JournalFilter, 'fromDay' | 'toDay'>;

const initialState: JournalFilter = {speciesCodes: [], searchText: ''};

export const journalFilterSlice = createSlice({
  name: 'journalFilter',
  initialState,
  reducers: {
    toggleSpeciesFilter: (state, {payload: code}: PayloadAction<string>) => {
      state.speciesCodes = state.speciesCodes.includes(code)
        ? state.speciesCodes.filter(selectedCode => selectedCode !== code)
        : [...state.speciesCodes, code];
    },
    setDayRange: (state, {payload}: PayloadAction<DayRange>) => {
      state.fromDay = payload.fromDay;
      state.toDay = payload.toDay;
    },
    setSearchText: (state, action: PayloadAction<string>) => {
      state.searchText = action.payload;
    },
    clearJournalFilter: () => initialState,
  },
  extraReducers: builder => builder.addCase(switchAccount, () => initialState),
  selectors: {
    selectJournalFilter: state => state,
    /** Counts each species, the date range and the search text as one filter each. */
    selectActiveFilterCount: ({speciesCodes, fromDay, toDay, searchText}) =>
      speciesCodes.length +
      (fromDay || toDay ? 1 : 0) +
      (searchText.trim() ? 1 : 0),
  },
});

export const {
  toggleSpeciesFilter,
  setDayRange,
  setSearchText,
  clearJournalFilter,
} = journalFilterSlice.actions;
export const {selectJournalFilter, selectActiveFilterCount} =
  journalFilterSlice.selectors;
