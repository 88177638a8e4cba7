import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import type {Platform} from '../platform/platform';

/** Updates React Query's `onlineManager` and `focusManager` from the phone's state. */
export function useDeviceSignals({subscribeToNetwork}: Platform): void {
  useEffect(
    () =>
      subscribeToNetwork(isConnected => onlineManager.setOnline(isConnected)),
    [subscribeToNetwork],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
