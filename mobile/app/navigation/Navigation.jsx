import { findFocusedRoute, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { navigationThemeFor } from '../../constants/libraryThemes';
import { useTheme } from '../../context/ThemeContext';
import PrivacyLink from '../health/PrivacyLink';

// Off by default on the web, where the keyboard would then reach the tabs that are not showing.
if (Platform.OS === 'web') enableScreens();

// Only so that a browser's Back button works. Any address from before this launch leads home.
const browserHistory = (home) => ({
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: (state) => `/?screen=${findFocusedRoute(state).name}`,
  getStateFromPath: () => ({ routes: [{ name: home }] }),
});

export const NO_HEADER = { headerShown: false };

const Stack = createNativeStackNavigator();

/**
 * A stack of `screens` by name, which opens on the first. Each is behind a function, so that its
 * module does not run until it is opened.
 */
const Navigation = ({ screens }) => {
  const theme = useTheme();
  const [home] = Object.keys(screens);
  return (
    <NavigationContainer
      theme={navigationThemeFor(theme)}
      linking={browserHistory(home)}
      documentTitle={{ enabled: false }}
      onReady={SplashScreen.hide}
    >
      <Stack.Navigator screenOptions={NO_HEADER}>
        {Object.entries(screens).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
      <PrivacyLink />
    </NavigationContainer>
  );
};

export default Navigation;
