import { render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';
import DrawnInTurn from './DrawnInTurn';

const Part = ({ name, drawn }) => {
  useEffect(() => void drawn.push(name), [drawn, name]);
  return <Text>{name}</Text>;
};

const Parts = ({ names, needed, drawn }) =>
  names.map((name) => (
    <DrawnInTurn key={name} isNeeded={name === needed}>
      <Part name={name} drawn={drawn} />
    </DrawnInTurn>
  ));

test('the needed part is drawn at once, and the others follow in order', async () => {
  const drawn = [];
  render(<Parts names={['a', 'b', 'c']} needed="b" drawn={drawn} />);
  expect(drawn).toEqual(['b']);
  await screen.findByText('c');
  expect(drawn).toEqual(['b', 'a', 'c']);
});

test('a part that leaves, or is needed before its turn, holds up no other', async () => {
  const drawn = [];
  render(<Parts names={['a', 'b', 'c']} drawn={drawn} />);
  screen.rerender(<Parts names={['b', 'c']} needed="c" drawn={drawn} />);
  expect(drawn).toEqual(['c']);
  await screen.findByText('b');
  expect(drawn).toEqual(['c', 'b']);
});
