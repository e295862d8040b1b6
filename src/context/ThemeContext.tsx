import {ThemeProvider as ElementsThemeProvider} from '@rneui/themed';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import {
  Appearance as NativeAppearance,
  StatusBar,
  useColorScheme,
} from 'react-native';
import {THEMES, type Theme} from '../theme/themes';
import {useServices} from './ServicesContext';
import {useRequiredContext} from './useRequiredContext';

export type Appearance = 'system' | 'light' | 'dark';

interface ThemeContextValue extends Theme {
  appearance: Appearance;
  /** Applies `appearance` immediately. Rejects when it cannot be stored. */
  setAppearance(appearance: Appearance): Promise<void>;
}

const STORAGE_KEY = 'appearance';

const ThemeContext = createContext<ThemeContextValue | null>(null);

function parseAppearance(storedValue: string | null): Appearance {
  return storedValue === 'light' || storedValue === 'dark'
    ? storedValue
    : 'system';
}

/** Renders nothing until the stored appearance is read, to avoid a theme flash. */
export function ThemeProvider({children}: PropsWithChildren) {
  const {storage} = useServices();
  const systemScheme = useColorScheme();
  const [appearance, setAppearanceState] = useState<Appearance | null>(null);

  const applyAppearance = useCallback((nextAppearance: Appearance) => {
    // The keyboard, pickers and system dialogs follow the native colour scheme.
    NativeAppearance.setColorScheme(
      nextAppearance === 'system' ? 'unspecified' : nextAppearance,
    );
    setAppearanceState(nextAppearance);
  }, []);

  useEffect(() => {
    storage.getItem(STORAGE_KEY).then(
      storedValue => applyAppearance(parseAppearance(storedValue)),
      () => applyAppearance('system'),
    );
  }, [storage, applyAppearance]);

  const value = useMemo<ThemeContextValue | null>(() => {
    if (appearance === null) {
      return null;
    }
    const scheme = appearance === 'system' ? systemScheme : appearance;
    return {
      ...(scheme === 'dark' ? THEMES.dark : THEMES.light),
      appearance,
      setAppearance(nextAppearance) {
        applyAppearance(nextAppearance);
        return storage.setItem(STORAGE_KEY, nextAppearance);
      },
    };
  }, [appearance, systemScheme, storage, applyAppearance]);

  if (value === null) {
    return null;
  }
  return (
    <ThemeContext value={value}>
      <ElementsThemeProvider theme={value.elementsTheme}>
        <StatusBar barStyle={value.isDark ? 'light-content' : 'dark-content'} />
        {children}
      </ElementsThemeProvider>
    </ThemeContext>
  );
}

export function useTheme(): ThemeContextValue {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}
