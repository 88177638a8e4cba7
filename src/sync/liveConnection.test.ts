import {FakeWebSocket} from '../testing/fakeWebSocket';
import {openLiveConnection} from './liveConnection';

function openTestConnection() {
  const onUnauthorized = jest.fn();
  const closeConnection = openLiveConnection({
    apiUrl: 'https://api.test',
    getAccessToken: async () => 'access-token',
    onTopic: jest.fn(),
    onUnauthorized,
  });
  return {
    socket: FakeWebSocket.latestInstance,
    closeConnection,
    onUnauthorized,
  };
}

it('sends the token in the first message and not in the URL', async () => {
  const {socket} = openTestConnection();

  socket.onopen();
  await jest.advanceTimersByTimeAsync(0);

  expect(socket).toMatchObject({
    url: 'wss://api.test/live',
    sentMessages: ['{"accessToken":"access-token"}'],
  });
});

it('reconnects a second after the socket closes', () => {
  const {socket} = openTestConnection();

  socket.close(1006);
  jest.advanceTimersByTime(1000);

  expect(FakeWebSocket.latestInstance).not.toBe(socket);
});

it('waits longer after a second failure', () => {
  openTestConnection().socket.close(1006);
  jest.advanceTimersByTime(1000);
  const secondSocket = FakeWebSocket.latestInstance;

  secondSocket.close(1006);
  jest.advanceTimersByTime(1999);

  expect(FakeWebSocket.latestInstance).toBe(secondSocket);
});

it('waits longer even if the failed sockets received a message', () => {
  openTestConnection().socket.close(1006);
  jest.advanceTimersByTime(1000);
  const secondSocket = FakeWebSocket.latestInstance;

  secondSocket.receiveTopic('ready');
  secondSocket.close(1006);
  jest.advanceTimersByTime(1999);

  expect(FakeWebSocket.latestInstance).toBe(secondSocket);
});

it('reports a rejected token', () => {
  const {socket, onUnauthorized} = openTestConnection();

  socket.close(4401);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it('does not reconnect once it has been closed', () => {
  const {socket, closeConnection} = openTestConnection();

  closeConnection();
  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.latestInstance).toBe(socket);
});
