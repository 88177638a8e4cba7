import {shallowEqual} from 'react-redux';

import type {Preferences} from '../models/preferences';
import {SINGLETON_ID} from '../services/storage/userStorage';
import type {Account, SellerLink} from '../types/api';
import {
  accountChanged,
  preferencesChanged,
  selectAccount,
  selectPreferences,
} from './profile.slice';
import type {AppThunk} from './store';

export function saveAccount(account: Account): AppThunk {
  return (dispatch, getState, {storage, queryClient}) =>
    storage.runExclusive(async () => {
      const previousLink = getState().profile.account?.sellerLink;
      await storage.writeValues('account', {[SINGLETON_ID]: account});
      // Cached responses may depend on the seller that was linked.
      if (!shallowEqual(previousLink, account.sellerLink)) {
        await queryClient.invalidateQueries({refetchType: 'none'});
      }
      dispatch(accountChanged(account));
    });
}

export function saveSellerLink(sellerLink: SellerLink): AppThunk {
  return (dispatch, getState) =>
    dispatch(saveAccount({...selectAccount(getState()), sellerLink}));
}

/** Applies `changes` at once, since a switch must not wait for storage. */
export function savePreferences(changes: Partial<Preferences>): AppThunk {
  return (dispatch, getState, {storage}) => {
    dispatch(preferencesChanged(changes));
    return storage.runExclusive(() =>
      storage.writeValues('preferences', {
        [SINGLETON_ID]: selectPreferences(getState()),
      }),
    );
  };
}
