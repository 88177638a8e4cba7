import NetInfo, {
  type NetInfoState,
  NetInfoStateType,
} from '@react-native-community/netinfo';

import {subscribeToNetwork} from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function emitState(state: NetInfoState) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state);
}

describe('subscribeToNetwork', () => {
  const listener = jest.fn();

  beforeEach(() => {
    subscribeToNetwork(listener);
  });

  it('reports no connection as disconnected', () => {
    emitState({
      type: NetInfoStateType.none,
      isConnected: false,
      isInternetReachable: false,
      details: null,
    });

    expect(listener).toHaveBeenCalledWith(false);
  });

  it('reports an unknown state as connected', () => {
    emitState({
      type: NetInfoStateType.unknown,
      isConnected: false,
      isInternetReachable: null,
      details: null,
    });

    expect(listener).toHaveBeenCalledWith(true);
  });

  it('reports an unreachable connection as connected', () => {
    emitState({
      type: NetInfoStateType.vpn,
      isConnected: true,
      isInternetReachable: false,
      details: {isConnectionExpensive: false},
    });

    expect(listener).toHaveBeenCalledWith(true);
  });
});
