import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PreferencesProvider } from '../../context/PreferencesContext';
import { TodayProvider } from '../../context/TodayContext';
import Button from '../../components/Button';
import { deviceHealth } from '../../services/deviceHealth';
import { returnToApp } from '../../testing/fakeDevice';
import { HealthProvider, useHealth } from './HealthProvider';
import HealthSetting from './HealthSetting';

const STORE = { ios: 'Apple Health', android: 'Health Connect' }[Platform.OS];
const LAST_YEAR = '2020-01-06';

const mockSynced = new Map();
const mockKeepFigures = async (date, valuesFor) =>
  mockSynced.set(date, valuesFor({ source: 'health' }));
const mockSignIn = { storage: { readJson: async () => null, writeJson: async () => {} } };

jest.mock('../../context/SignInContext', () => ({ useSignIn: () => mockSignIn }));
jest.mock('../../data/habits', () => ({ useKeepSyncedFigures: () => mockKeepFigures }));
jest.mock('../../data/me', () => ({
  useMe: () => ({ isStandIn: false, user: { role: 'member', membershipStatus: 'verified' } }),
}));

const HandBack = () => {
  const { syncDay } = useHealth();
  return <Button label="Hand back" onPress={() => syncDay(LAST_YEAR)} />;
};

let system;

beforeEach(() => {
  mockSynced.clear();
  system = { availability: 'available', isAllowed: true };
  Object.assign(deviceHealth, {
    availability: async () => system.availability,
    connect: async () => system.isAllowed,
    hasAccess: async () => system.isAllowed,
    read: async (dates) => dates.map((date) => ({ date, steps: 900, sleepMinutes: null })),
    openSettings: jest.fn(async () => {}),
  });
});

const launch = async () => {
  render(
    <TodayProvider>
      <PreferencesProvider>
        <HealthProvider>
          <HealthSetting />
          <HandBack />
        </HealthProvider>
      </PreferencesProvider>
    </TodayProvider>,
  );
  await act(async () => {});
};

const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const flip = () => press('switch', 'Health connection');
const connection = () => screen.getByRole('switch', { name: 'Health connection' });
const changeInSettings = (changes) => {
  Object.assign(system, changes);
  return act(async () => returnToApp());
};

test('before asking, it names the store and says where the totals go', async () => {
  await launch();
  expect(
    screen.getByText(new RegExp(`${STORE}. Each day’s totals go to your gym’s server`)),
  ).toBeOnTheScreen();
  await changeInSettings({ isAllowed: true });
  expect(connection()).not.toBeChecked();
  expect(mockSynced.size).toBe(0);
});

test('access granted, then withdrawn, in the system’s settings shows on return', async () => {
  system.isAllowed = false;
  await launch();
  await flip();
  await press('button', `Open ${STORE}`);
  expect(deviceHealth.openSettings).toHaveBeenCalled();

  await changeInSettings({ isAllowed: true });
  expect(connection()).toBeChecked();
  expect(mockSynced.size).toBe(7);

  await changeInSettings({ isAllowed: false });
  expect(connection()).not.toBeChecked();
  expect(screen.getByText(/permission was denied/)).toBeOnTheScreen();
});

test('a store that can be installed gets a link, and can be connected on return', async () => {
  system.availability = 'installable';
  await launch();
  expect(connection()).toBeDisabled();
  await press('button', `Install ${STORE}`);
  expect(deviceHealth.openSettings).toHaveBeenCalled();
  await changeInSettings({ availability: 'available' });
  await flip();
  expect(connection()).toBeChecked();
});

test('a day handed back to the store syncs at once, however old, but only when connected', async () => {
  await launch();
  await press('button', 'Hand back');
  expect(mockSynced.size).toBe(0);
  await flip();
  await press('button', 'Hand back');
  expect(mockSynced.get(LAST_YEAR)).toEqual({ steps: 900 });
});

test('a real server never gets the demo’s figures', async () => {
  system.availability = 'unavailable';
  await launch();
  expect(screen.getByText(/this device has no health store/)).toBeOnTheScreen();
  expect(connection()).toBeDisabled();
});
