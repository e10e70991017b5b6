import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import Button from '../components/Button';
import Loading from '../components/Loading';
import Screen from '../components/Screen';
import { CacheProvider } from '../data/CacheProvider';
import { HealthProvider } from './health/HealthProvider';
import { MeProvider, useMeQuery } from '../data/me';
import { OutboxProvider } from '../data/OutboxProvider';
import { PreferencesProvider } from '../context/PreferencesContext';
import { useSignOut } from '../data/account';
import { TodayProvider } from '../context/TodayContext';
import { ScoreRecovery } from '../data/ScoreRecovery';
import { UnitSync } from '../data/UnitSync';
import MemberStack from './navigation/MemberStack';
import ScheduledReminders from './reminders/ScheduledReminders';

const FirstLoad = () => {
  const signOut = useSignOut();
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
              <UnitSync>
                <MemberStack />
              </UnitSync>
              <ScheduledReminders />
              <ScoreRecovery />
            </HealthProvider>
          </OutboxProvider>
        </MeProvider>
      </CacheProvider>
    </PreferencesProvider>
  </TodayProvider>
);

export default MemberApp;
