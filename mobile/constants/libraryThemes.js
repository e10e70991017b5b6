import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts } from 'react-native-paper';
// By sub-path: Paper's Babel plugin does not know these two, and would ship the whole library.
import { MD3DarkTheme } from 'react-native-paper/lib/module/styles/themes/v3/DarkTheme';
import { MD3LightTheme } from 'react-native-paper/lib/module/styles/themes/v3/LightTheme';
import { face } from './theme';

// Each Inter weight is a family of its own; naming a weight as well would fake a bolder one.
const font = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });

export const paperThemeFor = (theme) => {
  const base = theme.isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: font(face.regular) }),
    colors: {
      ...base.colors,
      primary: theme.accent,
      error: theme.danger,
      background: theme.canvas,
      surface: theme.card,
      surfaceVariant: theme.card,
      onSurface: theme.text,
      onSurfaceVariant: theme.secondary,
      outline: 'transparent',
      backdrop: theme.backdrop,
      elevation: { ...base.colors.elevation, level3: theme.card },
    },
  };
};

export const navigationThemeFor = (theme) => ({
  ...(theme.isDark ? DarkTheme : DefaultTheme),
  colors: {
    primary: theme.accent,
    background: theme.canvas,
    card: theme.card,
    text: theme.text,
    border: theme.well,
    notification: theme.danger,
  },
  fonts: {
    regular: font(face.regular),
    medium: font(face.medium),
    bold: font(face.semibold),
    heavy: font(face.bold),
  },
});
