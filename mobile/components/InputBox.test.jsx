import { fireEvent, render, screen } from '@testing-library/react-native';
import InputBox from './InputBox';

jest.useFakeTimers();

const boxWith = (value) => <InputBox name="Reps" value={value} selectTextOnFocus />;
const input = () => screen.getByLabelText('Reps');

test('a field that is entered blank selects nothing, so a quick first digit stays', () => {
  render(boxWith(''));
  expect(input().props.selectTextOnFocus).toBe(false);
  fireEvent(input(), 'focus');
  screen.rerender(boxWith('2'));
  expect(input().props.selectTextOnFocus).toBe(false);
  fireEvent(input(), 'blur');
  expect(input().props.selectTextOnFocus).toBe(true);
});
