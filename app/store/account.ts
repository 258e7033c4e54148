import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface AccountState {
  /** The account that the persisted filters and activeProductId belong to. */
  accountId: string | null;
  activeProductId: string | null;
  /** A new account that has neither registered a marker nor skipped that step. */
  onboardingAccountId: string | null;
}

const initialState: AccountState = {
  accountId: null,
  activeProductId: null,
  onboardingAccountId: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    switchAccount: (state, action: PayloadAction<string | null>) => {
      state.accountId = action.payload;
      state.activeProductId = null;
    },
    setActiveProductId: (state, action: PayloadAction<string | null>) => {
      state.activeProductId = action.payload;
    },
    startOnboarding: (state, action: PayloadAction<string>) => {
      state.onboardingAccountId = action.payload;
    },
    finishOnboarding: state => {
      state.onboardingAccountId = null;
    },
  },
  selectors: {
    selectAccountId: state => state.accountId,
    selectActiveProductId: state => state.activeProductId,
    selectOnboardingAccountId: state => state.onboardingAccountId,
  },
});

export const {
  switchAccount,
  setActiveProductId,
  startOnboarding,
  finishOnboarding,
} = accountSlice.actions;
export const {
  selectAccountId,
  selectActiveProductId,
  selectOnboardingAccountId,
} = accountSlice.selectors;
