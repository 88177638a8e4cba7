import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {DEFAULT_PREFERENCES, type Preferences} from '../models/preferences';
import type {Account} from '../types/api';

interface ProfileState {
  /** Null only until `loadStore` has finished. */
  account: Account | null;
  preferences: Preferences;
}

const initialState: ProfileState = {
  account: null,
  preferences: DEFAULT_PREFERENCES,
};

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    accountChanged(state, {payload}: PayloadAction<Account>) {
      state.account = payload;
    },
    preferencesChanged(state, {payload}: PayloadAction<Partial<Preferences>>) {
      Object.assign(state.preferences, payload);
    },
  },
  selectors: {
    selectAccount: getLoadedAccount,
    selectSellerLink: state => getLoadedAccount(state).sellerLink,
    selectCurrency: state => getLoadedAccount(state).sellerLink.currency,
    selectPreferences: state => state.preferences,
  },
});

export const {accountChanged, preferencesChanged} = profileSlice.actions;
export const {
  selectAccount,
  selectSellerLink,
  selectCurrency,
  selectPreferences,
} = profileSlice.selectors;

function getLoadedAccount({account}: ProfileState): Account {
  if (account === null) {
    throw new Error('account was read before the store was loaded');
  }
  return account;
}
