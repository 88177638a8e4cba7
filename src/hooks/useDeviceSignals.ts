import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import type {Platform} from '../platform/platform';

/** Feeds the network and foreground states to the managers that the app reads. */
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
