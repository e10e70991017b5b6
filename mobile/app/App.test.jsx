// The whole app as iOS and as Android, against the real routes.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { AccessibilityInfo } from 'react-native';
import { SIGN_IN_KEY } from '../constants/storageKeys';
import { fakeNetwork, fakeNotifications } from '../testing/fakeDevice';
import { startStandIn } from '../testing/standIn';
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
    'New PR: Deadlift, 39 reps. +1 rep over 38 · at 45 kg',
  );

  await tap('Deadlift: 39 reps, done');
  await type('Reps', '37');
  await tap('Save score');
  await tap('Replace');
  expect(await screen.findByText('Your PR is now 38 reps')).toBeOnTheScreen();

  const { token } = JSON.parse(await SecureStore.getItemAsync(SIGN_IN_KEY));
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).toContain('deadlift');
  expect(JSON.stringify(stored)).not.toContain(token);
});

test('the movement screen draws its chart, and a hide moves the PR', async () => {
  await launchAs('member@example.com');
  await tap('Benchmarks', 'tab');
  await tap(/Latest 36 reps/);
  expect(await screen.findAllByRole('radio')).toHaveLength(6);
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

test('reminders are scheduled on the phone, and cancelled at sign-out', async () => {
  await launchAs('member@example.com');
  await tap('Profile', 'tab');
  const reminder = await screen.findByLabelText('Daily habit reminder');
  await act(async () => fireEvent(reminder, 'valueChange', true));
  await screen.findByLabelText('Remind me at: 7:00 PM');
  await waitFor(() =>
    expect(fakeNotifications.scheduled()).toMatchObject([{ trigger: { hour: 19, minute: 0 } }]),
  );

  await tap('Sign out');
  await screen.findByText('Beat your last quarter');
  expect(fakeNotifications.scheduled()).toEqual([]);
  expect(await SecureStore.getItemAsync(SIGN_IN_KEY)).toBeNull();
});

test('Profile says so when notifications are denied', async () => {
  fakeNotifications.setPermission('denied');
  await launchAs('member@example.com');
  await tap('Profile', 'tab');
  expect(await screen.findByText(/Notifications are turned off/)).toBeOnTheScreen();
});

test('a real server never gets the fake health source', async () => {
  const standInFetch = globalThis.fetch;
  globalThis.fetch = async (request) => {
    const answer = await standInFetch(request);
    return new Response(
      (await answer.text()).replace('"isStandIn":true', '"isStandIn":false'),
      answer,
    );
  };
  await launchAs('member@example.com');
  await tap('Profile', 'tab');
  expect(await screen.findByText(/this device has no health store/)).toBeOnTheScreen();
  await act(async () => fireEvent.press(screen.getByText('Health connection')));
  expect(screen.queryByText('Allow steps and sleep?')).toBeNull();
});

test('the other member screens and the staff screens draw', async () => {
  await launchAs('coach@example.com');
  const visit = async (name, words) => {
    await tap(name);
    expect(await screen.findByText(words)).toBeOnTheScreen();
    await tap('Back');
  };
  await visit(/^Challenge/, 'No sessions yet');
  await visit('Pick a division', 'Choose Elite Athlete');
  await tap('Habits', 'tab');
  await visit('Enter by hand', /A sync never overwrites/);
  await tap('Learn', 'tab');
  await visit(/^Deadlift/, 'Standards');
  await tap('Profile', 'tab');
  await visit(/^Pending members/, 'pending@example.com');
  await visit(/^Benchmark week/, 'Tap the first day');
  await visit(/^Late entry/, 'member@example.com');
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
  await type('Membership number', 'B-7');
  await tap('Request verification');
  expect(await screen.findByText(/will check number B-7/)).toBeOnTheScreen();
});
