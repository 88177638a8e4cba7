import type {AuthBrowser} from '../../src/platform/platform';

const CLOSE_POLL_INTERVAL_MS = 200;

/** Opens a popup. public/callback.html posts the redirect's query back. */
export const fakeAuthBrowser: AuthBrowser = {
  redirectUri: `${location.origin}/callback`,

  async open(url) {
    const popup = window.open(url, '_blank', 'popup,width=420,height=680');
    if (!popup) {
      throw new Error(`The browser blocked a popup from ${location.origin}.`);
    }

    return new Promise(resolve => {
      const finish = (parameters: Record<string, string> | null) => {
        clearInterval(closePollTimer);
        window.removeEventListener('message', handleMessage);
        popup.close();
        resolve(parameters);
      };
      const handleMessage = (event: MessageEvent<string>) => {
        if (event.source === popup && event.origin === location.origin) {
          finish(Object.fromEntries(new URLSearchParams(event.data)));
        }
      };
      // A cross-origin window emits no event when it closes.
      const closePollTimer = setInterval(() => {
        if (popup.closed) {
          finish(null);
        }
      }, CLOSE_POLL_INTERVAL_MS);
      window.addEventListener('message', handleMessage);
    });
  },
};
