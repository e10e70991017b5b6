// What only a phone shows of the shared parts: native modals, the keyboard and screen readers.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, StyleSheet, Text } from 'react-native';
import { ThemeProvider } from '../context/ThemeContext';
import { inModalTurn } from '../services/modalTurns';
import AboveKeyboard from './AboveKeyboard';
import BusyOverlay from './BusyOverlay';
import BusySpinner from './BusySpinner';
import ConfirmDialog from './ConfirmDialog';
import { BehindDialogs } from './DialogLayer';
import Loading from './Loading';
import { RevealContext } from './reveal';
import Screen from './Screen';
import SwitchRow from './SwitchRow';
import TabBar from './TabBar';

const Root = ({ children }) => (
  <ThemeProvider>
    <BehindDialogs>{children}</BehindDialogs>
    <BusySpinner />
  </ThemeProvider>
);

const draw = (children) => render(children, { wrapper: Root });
// The window is 640 high.
const raiseKeyboard = () =>
  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400, height: 240 } }),
  );
const lowerKeyboard = () => act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the spinner', () => {
  const isShowing = () => screen.UNSAFE_getByType(Modal).props.visible;

  afterEach(async () => {
    screen.rerender(<Text />);
    await pass(1000);
  });

  test('never shows for a quick call', async () => {
    draw(<BusyOverlay />);
    await pass(499);
    screen.rerender(<Text />);
    await pass(100);
    expect(isShowing()).toBe(false);
  });

  test('outlives its screen, and is hidden only once it has finished appearing', async () => {
    draw(<Screen busy />);
    await pass(500);
    expect(screen.getByLabelText('Waiting for the server')).toHaveProp('accessible', true);
    screen.rerender(<Text />);
    await pass(300);
    expect(isShowing()).toBe(true);
    await pass(100);
    expect(isShowing()).toBe(false);
  });

  test('waits for another modal to be gone', async () => {
    inModalTurn(() => new Promise((close) => setTimeout(close, 2000)));
    draw(<BusyOverlay />);
    await pass(2300);
    expect(isShowing()).toBe(false);
    await pass(100);
    expect(isShowing()).toBe(true);
  });

  test('gives way to a modal that its own call opens, which waits for it to be gone', async () => {
    draw(<BusyOverlay />);
    await pass(500);
    await pass(1000);
    const present = jest.fn();
    inModalTurn(present);
    await pass(300);
    expect([isShowing(), present.mock.calls.length]).toEqual([false, 0]);
    await pass(100);
    expect(present).toHaveBeenCalled();
  });
});

test('a form that opens with the keyboard already up keeps its button above it', () => {
  const page = () => screen.root.findByProps({ role: 'main' });
  const covered = () => StyleSheet.flatten(page().props.style).paddingBottom;
  draw(<Screen key="password" footer={<Text>Next</Text>} />);
  raiseKeyboard();
  screen.rerender(<Screen key="code" footer={<Text>Verify</Text>} />);
  expect(covered()).toBe(240);
  lowerKeyboard();
  expect(covered()).toBe(0);
});

test('a button under the field in use is scrolled above the keyboard, also when it comes later', () => {
  const reveal = jest.fn();
  draw(
    <RevealContext value={reveal}>
      <AboveKeyboard>
        <Text>Other field</Text>
      </AboveKeyboard>
      <AboveKeyboard>
        <Text>Field</Text>
      </AboveKeyboard>
    </RevealContext>,
  );
  fireEvent(screen.getByText('Field'), 'focus');
  expect(reveal).not.toHaveBeenCalled();
  raiseKeyboard();
  expect(reveal).toHaveBeenCalledTimes(1);
  fireEvent(screen.getByText('Field'), 'layout', { nativeEvent: { layout: { height: 150 } } });
  expect(reveal).toHaveBeenCalledTimes(2);
  lowerKeyboard();
});

test('a screen reader cannot reach behind a dialog', async () => {
  const page = (isOpen) => (
    <>
      <Text>Behind</Text>
      {isOpen && <ConfirmDialog icon="check" title="Sure?" confirmLabel="Yes" />}
    </>
  );
  draw(page(true));
  await pass(500);
  expect(screen.getByRole('button', { name: 'Yes' })).toBeOnTheScreen();
  expect(screen.queryByText('Behind')).toBeNull();
  screen.rerender(page(false));
  expect(screen.getByText('Behind')).toBeOnTheScreen();
});

test('a switch and a spinner carry the name that phones speak', () => {
  draw(
    <>
      <SwitchRow label="Alerts" value />
      <Loading query={{}} />
    </>,
  );
  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Alerts');
  expect(screen.getByRole('switch')).toBeChecked();
  expect(screen.getByLabelText('Loading')).toHaveProp('accessibilityLabel', 'Loading');
});

test('a tab emits tabPress, which a listener can prevent', async () => {
  const Tab = createBottomTabNavigator();
  const tabPress = jest.fn().mockImplementationOnce((event) => event.preventDefault());
  draw(
    <NavigationContainer>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Dashboard" component={Screen} />
        <Tab.Screen name="Learn" component={Screen} listeners={{ tabPress }} />
      </Tab.Navigator>
    </NavigationContainer>,
  );
  const learn = () => screen.getByRole('tab', { name: 'Learn' });
  await act(async () => fireEvent.press(learn()));
  expect(learn()).not.toBeSelected();
  await act(async () => fireEvent.press(learn()));
  expect(learn()).toBeSelected();
});
