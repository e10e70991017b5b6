import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android tells only afterwards. iOS tells before and after, and a screen that opens between the
// two hears only the second.
const SHOWS = ['keyboardWillShow', 'keyboardDidShow'];
const HIDES = ['keyboardWillHide', 'keyboardDidHide'];

// iOS gives 0, not the keyboard's place, to those who prefer cross-fade transitions.
const topOf = (metrics) => metrics?.screenY || null;

/**
 * How far down the window the keyboard starts, or null with none. React Native's own
 * KeyboardAvoidingView waits for an event, and so misses a keyboard that is already up.
 */
export const useKeyboardTop = () => {
  const [top, setTop] = useState(() => topOf(Keyboard.metrics?.()));

  useEffect(() => {
    if (Platform.OS === 'web') return undefined;
    const follow = (name, readTop) =>
      Keyboard.addListener(name, (event) => {
        if (name.includes('Will')) Keyboard.scheduleLayoutAnimation(event);
        setTop(readTop(event.endCoordinates));
      });
    const subscriptions = [
      ...SHOWS.map((name) => follow(name, topOf)),
      ...HIDES.map((name) => follow(name, () => null)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return top;
};
