import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import Button from '../components/Button';
import Loading from '../components/Loading';
import Screen from '../components/Screen';
import { CacheProvider } from '../context/CacheContext';
import { HealthProvider } from '../context/HealthContext';
import { MeProvider, useMeQuery } from '../context/MeContext';
import { OutboxProvider } from '../context/OutboxContext';
import { PreferencesProvider } from '../context/PreferencesContext';
import { useSession } from '../context/SessionContext';
import { TodayProvider } from '../context/TodayContext';
import MemberStack from './navigation/MemberStack';

const FirstLoad = () => {
  const { signOut } = useSession();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Screen>
      <Loading query={useMeQuery()}>
        <Button kind="quiet" label="Sign out" onPress={signOut} />
      </Loading>
    </Screen>
  );
};

const MemberApp = () => (
  <TodayProvider>
    <PreferencesProvider>
      <CacheProvider>
        <MeProvider fallback={<FirstLoad />}>
          <OutboxProvider>
            <HealthProvider>
              <MemberStack />
            </HealthProvider>
          </OutboxProvider>
        </MeProvider>
      </CacheProvider>
    </PreferencesProvider>
  </TodayProvider>
);

export default MemberApp;
