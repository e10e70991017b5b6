import { Platform } from 'react-native';

// iOS presents one modal at a time. It ignores an order to show or dismiss one while another is
// still coming or going, and what that leaves behind swallows every tap.
const TRANSITION_MS = 350;

/** Waits until a modal that was just shown, or just hidden, is surely at rest. */
export const modalTransition = async () => {
  if (Platform.OS !== 'web') await new Promise((resolve) => setTimeout(resolve, TRANSITION_MS));
};

let lastTurn = { over: Promise.resolve() };

/**
 * Calls `present` once no other native modal is on screen, and gives its result. It must settle
 * when its own has been hidden. `giveWay` is called if another is waiting.
 */
export const inModalTurn = (present, giveWay) => {
  lastTurn.giveWay?.();
  const result = lastTurn.over.then(present);
  lastTurn = { over: result.then(modalTransition, modalTransition), giveWay };
  return result;
};
