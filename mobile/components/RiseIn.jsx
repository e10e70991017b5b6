import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { space } from '../constants/theme';

const STAGGER_MS = 45;
const LONGEST_STAGGER = 6;

const rise = css.keyframes({
  from: { opacity: 0, transform: [{ translateY: 12 }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
});

/** A block that rises into place; later ones, by `order`, start a little later. */
const RiseIn = ({ order = 0, children }) => {
  const motion = !useReducedMotion() && {
    animationName: rise,
    animationDuration: 400,
    animationDelay: Math.min(order, LONGEST_STAGGER) * STAGGER_MS,
    animationTimingFunction: 'ease-out',
    animationFillMode: 'backwards',
  };
  return <Animated.View style={[{ gap: space.m }, motion]}>{children}</Animated.View>;
};

export default RiseIn;
