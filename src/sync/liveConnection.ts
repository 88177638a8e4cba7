const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** `ready` follows each connection. The others name what has changed. */
export type LiveTopic =
  'ready' | 'account' | 'buy_lists' | 'parameters' | 'price_sheets';

interface LiveConnectionOptions {
  apiUrl: string;
  getAccessToken: () => Promise<string>;
  onTopic: (topic: LiveTopic) => void;
  onUnauthorized: () => void;
}

/** Keeps a WebSocket to the server open, and returns a function that closes it. */
export function openLiveConnection({
  apiUrl,
  getAccessToken,
  onTopic,
  onUnauthorized,
}: LiveConnectionOptions): () => void {
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let currentSocket = openSocket();

  function openSocket(): WebSocket {
    const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    // The token goes in a message, because URLs end up in logs.
    socket.onopen = () => {
      getAccessToken()
        .then(accessToken => socket.send(JSON.stringify({accessToken})))
        .catch(() => socket.close());
    };
    socket.onmessage = event => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      const message: {topic: LiveTopic} = JSON.parse(event.data);
      onTopic(message.topic);
    };
    socket.onclose = event => {
      if (event.code === UNAUTHORIZED_CLOSE_CODE) {
        onUnauthorized();
      }
      reconnectTimer = setTimeout(() => {
        currentSocket = openSocket();
      }, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
    return socket;
  }

  return function closeConnection() {
    clearTimeout(reconnectTimer);
    currentSocket.onclose = null;
    currentSocket.onmessage = null;
    // Android ignores close() on a socket that is still connecting.
    currentSocket.onopen = () => currentSocket.close();
    currentSocket.close();
  };
}
