import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface AccountState {
  /** The account that this slice and the Journal filter belong to. */
  accountId: string | null;
  activeProductId: string | null;
  hasFinishedOnboarding: boolean;
}

const initialState: AccountState = {
  accountId: null,
  activeProductId: null,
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
    setActiveProductId: (state, action: PayloadAction<string | null>) => {
      state.activeProductId = action.payload;
    },
    finishOnboarding: state => {
      state.hasFinishedOnboarding = true;
    },
  },
  selectors: {
    selectAccountId: state => state.accountId,
    selectActiveProductId: state => state.activeProductId,
    selectHasFinishedOnboarding: state => state.hasFinishedOnboarding,
  },
});

export const {switchAccount, setActiveProductId, finishOnboarding} =
  accountSlice.actions;
export const {
  selectAccountId,
  selectActiveProductId,
  selectHasFinishedOnboarding,
} = accountSlice.selectors;
