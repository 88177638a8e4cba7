import {Linking} from 'react-native';
import {InAppBrowser} from 'react-native-inappbrowser-reborn';

import type {AuthBrowser} from '../platform';

/** Registered in AndroidManifest.xml and Info.plist. */
const REDIRECT_URI = 'aisleworth://callback';
/** Android can report a cancellation just before it delivers the redirect. */
const LATE_REDIRECT_TIMEOUT_MS = 1000;

function parseQuery(url: string) {
  // React Native's URL appends a slash to the query if `url` has a fragment.
  const [, query] = url.split(/[?#]/);
  return Object.fromEntries(new URLSearchParams(query));
}

async function openAuthSession(url: string) {
  let redirectUrl: string | undefined;
  const subscription = Linking.addEventListener('url', event => {
    if (event.url.startsWith(`${REDIRECT_URI}?`)) {
      redirectUrl = event.url;
    }
  });

  try {
    const result = await InAppBrowser.openAuth(url, REDIRECT_URI, {
      // Otherwise Android closes the tab when the user opens an authenticator.
      showInRecents: true,
    });
    if (result.type === 'success') {
      return parseQuery(result.url);
    }
    await new Promise<void>(resolve =>
      setTimeout(resolve, LATE_REDIRECT_TIMEOUT_MS),
    );
    return redirectUrl ? parseQuery(redirectUrl) : null;
  } finally {
    subscription.remove();
  }
}

export const authBrowser: AuthBrowser = {
  redirectUri: REDIRECT_URI,
  open: openAuthSession,
};
