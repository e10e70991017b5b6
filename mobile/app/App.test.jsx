// The whole app as iOS and as Android, against the real routes.
import { HABITS } from '@fitness-benchmark-tracker/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { PRIVACY_LINK } from '../constants/links';
import { notifier } from '../services/notifier';
import {
  fakeNetwork,
  fakeNotifications,
  fakeSecureStore,
  openByLink,
  returnToApp,
} from '../testing/fakeDevice';
import { startStandIn } from '../testing/standIn';
import { localDay } from '../utils/localTime';
import App from './App';

configure({ asyncUtilTimeout: 20_000 });

let standIn;
beforeEach(async () => {
  standIn = await startStandIn();
});
afterEach(() => standIn.stop());

const tap = async (name, role = 'button') => {
  const target = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => fireEvent.press(target));
};

const type = async (label, typed) =>
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), typed);

const enterAccount = async (email) => {
  await type('Email', email);
  await type('Password', 'benchmark-demo');
  await tap('Text me a code');
  await type('Code', '123456');
  await tap('Verify');
};

const launchAs = async (email) => {
  render(<App />);
  await tap('Sign in');
  await enterAccount(email);
};

const relaunch = () => {
  screen.unmount();
  render(<App />);
};

test('a new PR is announced, and the token is kept only in the secure store', async () => {
  await launchAs('member@example.com');
  await tap('Deadlift: to do');
  await type('Reps', '121');
  await tap('Save score');
  expect(await screen.findByText('Deadlift must be from 0 to 120 reps.')).toBeOnTheScreen();
  await type('Reps', '39');
  await tap('Save score');

  expect(await screen.findByLabelText(/^Deadlift, 97% of target/)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'New PR: Deadlift, 39 reps. +1 rep over 38 · at 100 lb',
  );

  await tap('Deadlift: 39 reps, done');
  await type('Reps', '37');
  await tap('Save score');
  await tap('Replace');
  expect(await screen.findByText('Your PR is now 38 reps')).toBeOnTheScreen();

  const [{ token }] = fakeSecureStore.values().map((value) => JSON.parse(value));
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).toContain('deadlift');
  expect(JSON.stringify(stored)).not.toContain(token);
});

test('the movement screen draws its chart, and a hide moves the PR', async () => {
  await launchAs('member@example.com');
  await tap('Benchmarks', 'tab');
  await tap(/Latest 36 reps/);
  expect(await screen.findByRole('radio', { name: 'Total moved' })).toBeOnTheScreen();
  const [, record] = screen.getAllByRole('button', { name: /^Hide / });
  await act(async () => fireEvent.press(record));
  expect(await screen.findByText('Your PR is now 36 reps')).toBeOnTheScreen();
});

test('a tick made offline survives a relaunch, and is sent on reconnection', async () => {
  await launchAs('member@example.com');
  await screen.findByText('0 of 5 done');
  await standIn.set({ offline: true });
  act(() => fakeNetwork.setOnline(false));
  await tap('Stretching', 'checkbox');
  await screen.findByText('Waiting to sync');

  relaunch();
  await screen.findByText('Offline');
  expect(screen.getByRole('checkbox', { name: 'Stretching' })).toBeChecked();
  await standIn.set({ offline: null });
  act(() => fakeNetwork.setOnline(true));
  expect(await screen.findByText('1 of 5 done')).toBeOnTheScreen();
});

test('the reminder skips a complete day, offline too, and goes at sign-out', async () => {
  await launchAs('member@example.com');
  await tap('Profile', 'tab');
  await tap('Daily habit reminder', 'switch');
  await screen.findByLabelText('Remind me at: 7:00 PM');
  await waitFor(() =>
    expect(fakeNotifications.scheduled()).toMatchObject([{ trigger: { type: 'daily', hour: 19 } }]),
  );

  const schedule = jest.spyOn(notifier, 'scheduleHabitReminder');
  await standIn.set({ offline: true });
  await tap('Dashboard', 'tab');
  for (const { name } of HABITS) await tap(name, 'checkbox');
  await waitFor(() => expect(schedule).toHaveBeenLastCalledWith('19:00', localDay(Date.now())));
  await tap('Sleep', 'checkbox');
  await waitFor(() => expect(schedule).toHaveBeenLastCalledWith('19:00', null));

  await tap('Profile', 'tab');
  await waitFor(() => expect(fakeNotifications.scheduled()).toHaveLength(1));
  await tap('Sign out');
  await screen.findByText(/not sent yet/);
  await tap('Sign out');
  await screen.findByText('Beat your last quarter');
  expect(fakeNotifications.scheduled()).toEqual([]);
  expect(fakeSecureStore.values()).toEqual([]);
});

test('Health Connect’s privacy link opens the text, and Profile follows the system’s settings', async () => {
  const followLink = async () => {
    await act(async () => openByLink(PRIVACY_LINK));
    expect(await screen.findByRole('heading', { name: 'Privacy and support' })).toBeOnTheScreen();
    await tap('Back');
  };
  render(<App />);
  await screen.findByText('Beat your last quarter');
  await followLink();
  await tap('Sign in');
  await enterAccount('member@example.com');
  await screen.findByText('0 of 5 done');
  await followLink();

  await tap('Profile', 'tab');
  fakeNotifications.setPermission('denied');
  await act(async () => returnToApp());
  expect(await screen.findByText(/Notifications are turned off/)).toBeOnTheScreen();
});

const visit = async (name, words) => {
  await tap(name);
  expect((await screen.findAllByText(words)).at(-1)).toBeOnTheScreen();
  await tap('Back');
};

test('the other member screens and the staff screens draw', async () => {
  await launchAs('coach@example.com');
  await visit(/^Challenge/, 'No sessions yet');
  await visit('Pick a division', 'Choose Elite Athlete');
  await tap('Habits', 'tab');
  await visit('Enter by hand', 'Save');
  await tap('Learn', 'tab');
  await visit(/^Deadlift/, 'Standards');
  await tap('Profile', 'tab');
  await tap(/^Staff/);
  await visit(/^Members/, /pending@example.com/);
  await visit(/^Roster/, 'Carla Reyes');
  await visit(/^Run a class/, 'Carla Reyes');
  await visit(/^Benchmark week/, 'Save week');
  await tap(/^Targets and guides/);
  await visit(/^Deadlift, Pro Athlete/, 'Save');
});

test('with a screen reader on, a new member can pick a facility and ask to join', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  render(<App />);
  await tap('Sign up');
  await type('Mobile number', '512 555 0100');
  await enterAccount('fresh@example.com');
  await tap(/^Facility: /);
  await type('Search by name or city', 'austin central');
  await tap(/Austin Central/, 'option');
  await type('Your name', 'Fran Fresh');
  await type('Membership number', 'B-7');
  await tap('Request verification');
  expect(await screen.findByText(/will check number B-7/)).toBeOnTheScreen();
});
