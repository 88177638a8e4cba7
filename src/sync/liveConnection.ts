import type {LiveMessage} from '../types/api';
import {createBackoff} from './backoff';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** A socket that closes sooner counts as a failure, even if it got messages. */
const STABLE_CONNECTION_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

export type LiveTopic = LiveMessage['topic'];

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
  const backoff = createBackoff(MIN_RECONNECT_DELAY_MS, MAX_RECONNECT_DELAY_MS);
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let currentSocket = openSocket();

  function openSocket(): WebSocket {
    const createdAtMs = Date.now();
    const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    // The token goes in a message, because URLs end up in logs.
    socket.onopen = () => {
      getAccessToken()
        .then(accessToken => socket.send(JSON.stringify({accessToken})))
        .catch(() => socket.close());
    };
    socket.onmessage = event => {
      const message: LiveMessage = JSON.parse(event.data);
      onTopic(message.topic);
    };
    socket.onclose = event => {
      if (event.code === UNAUTHORIZED_CLOSE_CODE) {
        onUnauthorized();
      }
      if (Date.now() - createdAtMs >= STABLE_CONNECTION_MS) {
        backoff.resetDelay();
      }
      reconnectTimer = setTimeout(() => {
        currentSocket = openSocket();
      }, backoff.getDelayMs());
      backoff.increaseDelay();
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
