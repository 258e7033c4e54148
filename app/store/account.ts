import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface AccountState {
  /** The account that this slice and the Journal filter belong to. */
  accountId: string | null;
  /** The marker that Capture uses. */
  activeSerial: string | null;
  hasFinishedOnboarding: boolean;
}

const initialState: AccountState = {
  accountId: null,
  activeSerial: null,
  hasFinishedOnboarding: false,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    switchAccount: (_state, action: PayloadAction<string | null>) => ({
      ...initialState,
      accountId: action.payload,
    }),
    setActiveSerial: (state, action: PayloadAction<string | null>) => {
      state.activeSerial = action.payload;
    },
    finishOnboarding: state => {
      state.hasFinishedOnboarding = true;
    },
  },
  selectors: {
    selectAccountId: state => state.accountId,
    selectActiveSerial: state => state.activeSerial,
    selectHasFinishedOnboarding: state => state.hasFinishedOnboarding,
  },
});

export const {switchAccount, setActiveSerial, finishOnboarding} =
  accountSlice.actions;
export const {
  selectAccountId,
  selectActiveSerial,
  selectHasFinishedOnboarding,
} = accountSlice.selectors;
