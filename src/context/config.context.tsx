import {createContext} from 'react';

import {useRequiredContext} from './useRequiredContext';

/** The settings that are compiled into the app. */
export interface AppConfig {
  apiUrl: string;
  privacyPolicyUrl: string;
}

const ConfigContext = createContext<AppConfig | null>(null);

export const ConfigProvider = ConfigContext.Provider;

export function useConfig(): AppConfig {
  return useRequiredContext(ConfigContext, 'ConfigProvider');
}
