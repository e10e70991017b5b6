import { findFocusedRoute, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { navigationThemeFor } from '../../constants/libraryThemes';
import { useTheme } from '../../context/ThemeContext';

// Off by default on the web, where the keyboard would then reach the tabs that are not showing.
enableScreens();

// Only so that a browser's Back button works. No address opens a screen: a reload is a launch.
const browserHistory = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: (state) => `/?screen=${findFocusedRoute(state).name}`,
  getStateFromPath: () => undefined,
};

export const NO_HEADER = { headerShown: false };

const Navigation = ({ children }) => {
  const theme = useTheme();
  const navigationTheme = useMemo(() => navigationThemeFor(theme), [theme]);
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={browserHistory}
      documentTitle={{ enabled: false }}
      onReady={SplashScreen.hide}
    >
      {children}
    </NavigationContainer>
  );
};

export default Navigation;
