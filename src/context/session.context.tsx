import {QueryClientProvider} from '@tanstack/react-query';
import {createContext, type PropsWithChildren, useEffect} from 'react';
import {Provider as StoreProvider} from 'react-redux';

import type {UserSession} from '../sync/userSession';
import {useRequiredContext} from './useRequiredContext';

const SessionContext = createContext<UserSession | null>(null);

/** Provides the signed-in user's store and caches, and keeps them in sync. */
export function SessionProvider({
  session,
  children,
}: PropsWithChildren<{session: UserSession}>) {
  useEffect(() => session.startBackgroundTasks(), [session]);

  return (
    <SessionContext value={session}>
      <StoreProvider store={session.store}>
        <QueryClientProvider client={session.queryClient}>
          {children}
        </QueryClientProvider>
      </StoreProvider>
    </SessionContext>
  );
}

export function useSession(): UserSession {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
