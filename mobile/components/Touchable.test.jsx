import { fireEvent, render, screen } from '@testing-library/react-native';
import Touchable from './Touchable';

// Each test starts long after the last one's taps.
let start = 0;

/** Gives the names of the controls that took their taps, each `[name, ms, pageY]`. */
const takenOf = (taps) => {
  const taken = [];
  start += 60_000;
  render(
    ['row', 'next row', 'stepper'].map((name) => (
      <Touchable
        key={name}
        aria-label={name}
        repeats={name === 'stepper'}
        onPress={() => taken.push(name)}
      />
    )),
  );
  for (const [name, ms, pageY] of taps) {
    const nativeEvent = pageY === undefined ? {} : { pageX: 100, pageY, timestamp: start + ms };
    fireEvent.press(screen.getByLabelText(name), { nativeEvent });
  }
  return taken;
};

const twice = (first, second, apartMs, drift = 0) =>
  takenOf([
    [first, 0, 300],
    [second, apartMs, 300 + drift],
  ]);

test('two taps on a control up to 400 ms apart are one, and later ones are two', () => {
  expect(twice('row', 'row', 400)).toEqual(['row']);
  expect(twice('row', 'row', 401)).toEqual(['row', 'row']);
});

test('a control that has come under the finger ignores the second tap', () => {
  expect(twice('row', 'next row', 200, 8)).toEqual(['row']);
  expect(twice('row', 'stepper', 200)).toEqual(['row']);
});

test('a stepper counts every tap, and a tap on another row is never dropped', () => {
  expect(twice('stepper', 'stepper', 60)).toEqual(['stepper', 'stepper']);
  expect(twice('row', 'next row', 60, 44)).toEqual(['row', 'next row']);
});

test('a screen reader presses what has the focus, however soon', () => {
  expect(takenOf([['row', 0, 300], ['next row']])).toEqual(['row', 'next row']);
});
