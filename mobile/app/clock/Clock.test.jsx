// The clock as iOS and as Android: what is heard, felt, kept awake and scheduled.
import { movementById } from '@fitness-benchmark-tracker/rules';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fakeAudio } from 'expo-audio';
import * as motor from 'expo-haptics';
import { useState } from 'react';
import { AccessibilityInfo, AppState, Text } from 'react-native';
import Screen from '../../components/Screen';
import { fakeNotifications } from '../../testing/fakeDevice';
import Clock from './Clock';

// Jest turns every asset into the same number.
jest.mock('../../services/soundFiles', () => ({
  SOUND_FILES: { count: 'count', start: 'start', mark: 'mark', end: 'end' },
}));
// The native half alone, so that the library's own hook runs.
jest.mock('../../../node_modules/expo-keep-awake/src/ExpoKeepAwake', () => ({
  activate: jest.fn(),
  deactivate: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('../../components/Screen', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../../components/Screen').default),
}));

const START = Date.parse('2027-01-06T18:00:00Z');
const Stack = createNativeStackNavigator();
const keepAwake = jest.requireMock('../../../node_modules/expo-keep-awake/src/ExpoKeepAwake');

const Station = () => {
  const [outcome, setOutcome] = useState(null);
  if (outcome) return <Text>{outcome}</Text>;
  return (
    <Clock
      movement={movementById('deadlift')}
      aim={{ kind: 'goal', value: 45 }}
      onEnd={() => setOutcome('Ended')}
      onCancel={() => setOutcome('Cancelled')}
    />
  );
};

const run = async (seconds) => {
  await act(() => jest.advanceTimersByTimeAsync(0));
  for (let second = 0; second < seconds; second += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
};

const start = async () => {
  const navigation = { current: null };
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Home">{() => null}</Stack.Screen>
        <Stack.Screen name="Station" component={Station} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  act(() => navigation.current.navigate('Station'));
  await run(0);
  return navigation.current;
};

/** No timer runs while a phone is locked. */
const returnAfter = async (seconds) => {
  jest.setSystemTime(Date.now() + seconds * 1000);
  const [, onChange] = AppState.addEventListener.mock.calls.findLast(([name]) => name === 'change');
  await act(async () => onChange('active'));
  await run(0);
};

const heard = () => fakeAudio.played.map(({ source }) => source);
const alertTimes = () => fakeNotifications.scheduled().map(({ trigger }) => +trigger.date - START);

beforeEach(() => {
  jest.useFakeTimers({ now: START });
  jest.clearAllMocks();
  Object.assign(fakeAudio, { played: [], failure: null });
  fakeNotifications.setPermission('granted');
});
afterEach(() => jest.useRealTimers());

test('each cue is heard over music and on silent, felt, and spoken', async () => {
  await start();
  await run(70);
  const countdown = ['count', 'count', 'count'];
  expect(heard()).toEqual([...countdown, 'start', 'mark', 'mark', ...countdown, 'end']);
  for (const { mode } of fakeAudio.played) {
    expect(mode).toEqual({
      playsInSilentMode: true,
      interruptionMode: 'mixWithOthers',
      allowsRecording: false,
    });
  }
  expect(motor.impactAsync).toHaveBeenCalledTimes(6);
  expect(motor.notificationAsync).toHaveBeenCalledTimes(4);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    'Go',
    '30 seconds left',
    '10 seconds left',
    'Time',
  ]);
});

test('the screen stays awake until the end, and only the face is drawn again', async () => {
  await start();
  const pageDraws = Screen.mock.calls.length;
  await run(70);
  expect(screen.getByText('Time')).toBeOnTheScreen();
  expect(Screen).toHaveBeenCalledTimes(pageDraws);
  expect(keepAwake.activate).toHaveBeenCalledTimes(1);
  expect(keepAwake.deactivate).not.toHaveBeenCalled();

  await run(1);
  expect(screen.getByText('Ended')).toBeOnTheScreen();
  expect(keepAwake.deactivate.mock.calls).toEqual(keepAwake.activate.mock.calls);
});

test('after 45 seconds in the background it shows the true time', async () => {
  await start();
  await run(10);
  await returnAfter(45);
  expect(screen.getByText('15')).toBeOnTheScreen();
  expect(heard().at(-1)).toBe('start');

  await returnAfter(60);
  expect(screen.getByText('Ended')).toBeOnTheScreen();
  expect(heard().at(-1)).toBe('start');
});

test('a notification marks the end, moves with a restart, and goes on the way back', async () => {
  const navigation = await start();
  expect(alertTimes()).toEqual([70_000]);
  await run(20);
  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));
  await run(0);
  expect(alertTimes()).toEqual([90_000]);

  act(() => navigation.goBack());
  await run(0);
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  expect(alertTimes()).toEqual([]);
});

test('with no notifications allowed and no sound to be had, it still runs', async () => {
  fakeNotifications.setPermission('undetermined');
  fakeAudio.failure = new Error('The audio session is in use by a call.');
  await start();
  expect(alertTimes()).toEqual([]);
  await run(71);
  expect(screen.getByText('Ended')).toBeOnTheScreen();
});
