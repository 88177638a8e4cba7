import {
  createContext,
  type PropsWithChildren,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {useColorScheme} from 'react-native';

import {THEME_KEY} from '../services/storage/storageKeys';
import {type Colors, colorsByScheme, type ColorScheme} from '../theme/colors';
import {usePlatform} from './platform.context';
import {useRequiredContext} from './useRequiredContext';

type ThemeChoice = ColorScheme | 'system';

interface Appearance {
  colors: Colors;
  colorScheme: ColorScheme;
  themeChoice: ThemeChoice;
  saveThemeChoice: (choice: ThemeChoice) => Promise<void>;
}

const AppearanceContext = createContext<Appearance | null>(null);
const ColorsContext = createContext<Colors | null>(null);

/** Replaces the palette that `useColors` returns, for example on a gradient. */
export const ColorsProvider = ColorsContext.Provider;

export function AppearanceProvider({children}: PropsWithChildren) {
  const {storage, crashReporter} = usePlatform();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [themeChoice, setThemeChoice] = useState<ThemeChoice>('system');

  useEffect(() => {
    storage.getMany([THEME_KEY]).then(({[THEME_KEY]: storedChoice}) => {
      if (storedChoice === 'dark' || storedChoice === 'light') {
        setThemeChoice(storedChoice);
      }
    }, crashReporter.reportError);
  }, [storage, crashReporter]);

  const appearance = useMemo<Appearance>(() => {
    const colorScheme = themeChoice === 'system' ? systemScheme : themeChoice;
    return {
      colors: colorsByScheme[colorScheme],
      colorScheme,
      themeChoice,
      saveThemeChoice: choice => {
        setThemeChoice(choice);
        return storage.setMany({[THEME_KEY]: choice});
      },
    };
  }, [themeChoice, systemScheme, storage]);

  return (
    <AppearanceContext value={appearance}>
      <ColorsProvider value={appearance.colors}>{children}</ColorsProvider>
    </AppearanceContext>
  );
}

export function useAppearance(): Appearance {
  return useRequiredContext(AppearanceContext, 'AppearanceProvider');
}

export function useColors(): Colors {
  return useRequiredContext(ColorsContext, 'AppearanceProvider');
}
