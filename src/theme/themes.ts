import {
  DarkTheme,
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {createTheme, type CreateThemeOptions} from '@rneui/themed';
import {create, plugin, type TailwindFn} from 'twrnc';
import {
  ARTWORK_COLORS,
  COLORS,
  MAX_CONTENT_WIDTH,
  RADII,
  type ArtworkColors,
  type Colors,
  type ColorScheme,
} from './tokens';

export interface Theme {
  /** Resolves token names, as in `bg-primaryTint rounded-card`. */
  tw: TailwindFn;
  colors: Colors;
  artwork: ArtworkColors;
  isDark: boolean;
  navigationTheme: NavigationTheme;
  elementsTheme: CreateThemeOptions;
}

function createTailwind(colors: Colors): TailwindFn {
  return create({
    theme: {colors, extend: {borderRadius: RADII}},
    plugins: [
      plugin(({addUtilities}) =>
        addUtilities({
          'content-column': {
            width: '100%',
            maxWidth: MAX_CONTENT_WIDTH,
            alignSelf: 'center',
          },
          'card-shadow': {boxShadow: `0 1px 3px ${colors.shadow}`},
        }),
      ),
    ],
  });
}

function createNavigationTheme(scheme: ColorScheme): NavigationTheme {
  const {primary, background, card, text, border, highlight} = COLORS[scheme];
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {primary, background, card, text, border, notification: highlight},
  };
}

function createElementsTheme(scheme: ColorScheme): CreateThemeOptions {
  const colors = COLORS[scheme];
  return createTheme({
    mode: scheme,
    [`${scheme}Colors`]: {
      primary: colors.primary,
      background: colors.card,
      white: colors.card,
      black: colors.text,
      grey4: colors.border,
      divider: colors.border,
      disabled: colors.border,
      success: colors.success,
      error: colors.danger,
    },
    components: {Divider: {color: colors.border, width: 1}},
  });
}

function buildTheme(scheme: ColorScheme): Theme {
  return {
    tw: createTailwind(COLORS[scheme]),
    colors: COLORS[scheme],
    artwork: ARTWORK_COLORS[scheme],
    isDark: scheme === 'dark',
    navigationTheme: createNavigationTheme(scheme),
    elementsTheme: createElementsTheme(scheme),
  };
}

export const THEMES = {light: buildTheme('light'), dark: buildTheme('dark')};
