import { createContext, use, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { paperThemeFor } from '../constants/libraryThemes';
import { darkTheme, lightTheme } from '../constants/theme';

const ThemeContext = createContext(darkTheme);

export const ThemeProvider = ({ children }) => {
  const theme = useColorScheme() === 'light' ? lightTheme : darkTheme;
  const paperTheme = useMemo(() => paperThemeFor(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
};

export const useTheme = () => use(ThemeContext);

/** Makes a hook that gives a file's styles, built once for each theme. */
export const themedStyles = (build) => {
  const sheets = new Map();
  const sheetFor = (theme) => {
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme);
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
};
