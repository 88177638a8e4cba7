import {useCallback, useMemo, useSyncExternalStore} from 'react';

import {SellerLinkDeepLink} from '../components/sellerLink/SellerLinkDeepLink';
import {useConfig} from '../context/config.context';
import {usePlatform} from '../context/platform.context';
import {SessionProvider} from '../context/session.context';
import {useAsyncResult} from '../hooks/useAsyncResult';
import {useDeletedAccountCheck} from '../hooks/useDeletedAccountCheck';
import {LaunchErrorScreen, LaunchScreen} from '../screens/auth/launch.screen';
import {SignInScreen} from '../screens/auth/signIn.screen';
import {createAuthClient} from '../services/api/httpClient';
import {
  createSessionStore,
  type SessionStore,
} from '../services/auth/sessionStore';
import {openUserSession} from '../sync/userSession';
import {StackNavigator} from './stack.navigator';

/** Shows sign-in or the app, according to the session state. */
export function RootNavigator() {
  const {apiUrl} = useConfig();
  const platform = usePlatform();
  const authClient = useMemo(() => createAuthClient(apiUrl), [apiUrl]);
  const sessionStore = useMemo(
    () => createSessionStore(platform, authClient),
    [platform, authClient],
  );
  const restoration = useAsyncResult(sessionStore.restoreSession);
  const state = useSyncExternalStore(
    sessionStore.subscribe,
    sessionStore.getState,
  );
  useDeletedAccountCheck(sessionStore, state.status);

  if (restoration.status === 'failed') {
    return (
      <LaunchErrorScreen
        error={restoration.error}
        onRetry={restoration.retryTask}
      />
    );
  }
  switch (state.status) {
    case 'restoring':
      return <LaunchScreen />;
    case 'signedOut':
      return (
        <SignInScreen
          authClient={authClient}
          signOutReason={state.reason}
          onTokens={sessionStore.startSession}
        />
      );
    case 'signedIn':
      return (
        <SignedInNavigator
          key={state.userId}
          userId={state.userId}
          apiUrl={apiUrl}
          sessionStore={sessionStore}
        />
      );
  }
}

interface SignedInNavigatorProps {
  userId: string;
  apiUrl: string;
  sessionStore: SessionStore;
}

function SignedInNavigator({
  userId,
  apiUrl,
  sessionStore,
}: SignedInNavigatorProps) {
  const platform = usePlatform();
  const session = useAsyncResult(
    useCallback(
      () => openUserSession({platform, apiUrl, sessionStore, userId}),
      [platform, apiUrl, sessionStore, userId],
    ),
  );

  switch (session.status) {
    case 'loading':
      return <LaunchScreen />;
    case 'failed':
      return (
        <LaunchErrorScreen error={session.error} onRetry={session.retryTask} />
      );
    case 'loaded':
      return (
        <SessionProvider session={session.value}>
          <StackNavigator />
          <SellerLinkDeepLink />
        </SessionProvider>
      );
  }
}
