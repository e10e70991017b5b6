import { StyleSheet, View } from 'react-native';
import Animated, { css, cubicBezier, useReducedMotion } from 'react-native-reanimated';
import IconDisc from '../../components/IconDisc';
import { useTheme } from '../../context/ThemeContext';

const SIZE = 72;
const SPARK_COUNT = 12;

const POP = {
  animationName: css.keyframes({
    from: { opacity: 0, transform: [{ scale: 0.3 }, { rotate: '-20deg' }] },
    to: { opacity: 1, transform: [{ scale: 1 }, { rotate: '0deg' }] },
  }),
  animationDuration: 550,
  animationTimingFunction: cubicBezier(0.3, 1.7, 0.5, 1),
};

const BURST = {
  animationName: css.keyframes({
    from: { opacity: 0, transform: [{ scale: 0.5 }, { rotate: '0deg' }] },
    '25%': { opacity: 1 },
    '60%': { opacity: 1 },
    to: { opacity: 0, transform: [{ scale: 1.45 }, { rotate: '12deg' }] },
  }),
  animationDuration: 1100,
  animationDelay: 150,
  animationTimingFunction: 'ease-out',
};

const SPARKS = Array.from({ length: SPARK_COUNT }, (_, index) => ({
  tone: ['accent', 'success', 'warning'][index % 3],
  transform: [
    { rotate: `${(index * 360) / SPARK_COUNT}deg` },
    { translateY: index % 2 === 0 ? -50 : -43 },
  ],
}));

/** Pops in with a burst of sparks, or just stands there if the system asks for less motion. */
const Trophy = () => {
  const theme = useTheme();
  const disc = <IconDisc name="trophy" size={SIZE} />;
  if (useReducedMotion()) return disc;
  return (
    <View>
      <Animated.View style={[styles.burst, BURST]}>
        {SPARKS.map(({ tone, transform }, index) => (
          <View key={index} style={[styles.spark, { backgroundColor: theme[tone], transform }]} />
        ))}
      </Animated.View>
      <Animated.View style={POP}>{disc}</Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  burst: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    opacity: 0,
  },
  spark: { position: 'absolute', width: 4, height: 10, borderRadius: 2 },
});

export default Trophy;
