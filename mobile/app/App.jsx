import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import BusySpinner from '../components/BusySpinner';
import { BehindDialogs } from '../components/DialogLayer';
import ErrorBoundary from '../components/ErrorBoundary';
import { fontFiles } from '../constants/fontFiles';
import { SignInProvider, useSignIn } from '../context/SignInContext';
import { ThemeProvider } from '../context/ThemeContext';
// Notes the time zone at launch.
import '../utils/travelledZone';
import MemberApp from './MemberApp';
import AccountStack from './navigation/AccountStack';

SplashScreen.preventAutoHideAsync();

const CurrentApp = () => {
  const { userId } = useSignIn();
  // The key gives each member a cache and a queue of their own.
  return userId ? <MemberApp key={userId} /> : <AccountStack />;
};

const App = () => {
  // The sign-in is read meanwhile.
  const [hasFonts, fontError] = useFonts(fontFiles);

  return (
    <ErrorBoundary onCatch={SplashScreen.hide}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeProvider>
            <StatusBar style="auto" />
            <BehindDialogs>
              <SignInProvider>{(hasFonts || fontError) && <CurrentApp />}</SignInProvider>
            </BehindDialogs>
            <BusySpinner />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ErrorBoundary>
  );
};

export default App;
