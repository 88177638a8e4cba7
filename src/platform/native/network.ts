import NetInfo, {NetInfoStateType} from '@react-native-community/netinfo';

// On iOS the reachability check polls a Google address. The app judges
// reachability by its own requests.
NetInfo.configure({reachabilityShouldRun: () => false});

export function subscribeToNetwork(listener: (isConnected: boolean) => void) {
  // NetInfo's own `isConnected` is false for a connection of unknown type.
  return NetInfo.addEventListener(state =>
    listener(state.type !== NetInfoStateType.none),
  );
}
