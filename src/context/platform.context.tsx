import {createContext} from 'react';

import type {Platform} from '../platform/platform';
import {useRequiredContext} from './useRequiredContext';

const PlatformContext = createContext<Platform | null>(null);

export const PlatformProvider = PlatformContext.Provider;

export function usePlatform(): Platform {
  return useRequiredContext(PlatformContext, 'PlatformProvider');
}
