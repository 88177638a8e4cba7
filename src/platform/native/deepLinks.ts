import {Linking} from 'react-native';

let hasReportedInitialUrl = false;

/**
 * Reports each URL that opens the app, and returns the unsubscribe function.
 * The URL that launched the app goes to the first subscriber only.
 */
export function subscribeToDeepLinks(
  listener: (url: string) => void,
): () => void {
  if (!hasReportedInitialUrl) {
    hasReportedInitialUrl = true;
    void Linking.getInitialURL().then(url => url && listener(url));
  }
  const subscription = Linking.addEventListener('url', ({url}) =>
    listener(url),
  );
  return () => subscription.remove();
}
