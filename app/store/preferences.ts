import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {UnitSystem} from '@tailspan/core/units/unitSystem';
import type {Language} from '../i18n/catalogues';

export type ThemePreference = 'system' | 'light' | 'dark';
export type LanguagePreference = 'system' | Language;

export interface Preferences {
  /** Null until the angler chooses; the phone's region applies until then. */
  unitSystem: UnitSystem | null;
  theme: ThemePreference;
  language: LanguagePreference;
}

const initialState: Preferences = {
  unitSystem: null,
  theme: 'system',
  language: 'system',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setUnitSystem: (state, action: PayloadAction<UnitSystem>) => {
      state.unitSystem = action.payload;
    },
    setThemePreference: (state, action: PayloadAction<ThemePreference>) => {
      state.theme = action.payload;
    },
    setLanguagePreference: (
      state,
      action: PayloadAction<LanguagePreference>,
    ) => {
      state.language = action.payload;
    },
  },
  selectors: {
    selectUnitSystemPreference: state => state.unitSystem,
    selectThemePreference: state => state.theme,
    selectLanguagePreference: state => state.language,
  },
});

export const {setUnitSystem, setThemePreference, setLanguagePreference} =
  preferencesSlice.actions;
export const {
  selectUnitSystemPreference,
  selectThemePreference,
  selectLanguagePreference,
} = preferencesSlice.selectors;
