import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';

const FILL = { duration: 700, easing: Easing.out(Easing.cubic) };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Fills from the top to `percent`. What it holds goes in the middle. */
const Ring = ({ percent, size, startsFilled, children }) => {
  const theme = useTheme();
  const strokeWidth = Math.round(size / 10);
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const length = 2 * Math.PI * circle.r;

  const filled = useSharedValue(startsFilled ? percent : 0);
  useEffect(() => {
    filled.set(withTiming(percent ?? 0, FILL));
  }, [filled, percent]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - filled.get() / 100),
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.fromTheTop}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={theme.well} />
          {percent > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={percent === 100 ? theme.success : theme.accent}
              strokeLinecap="round"
              strokeDasharray={[length, length]}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTheTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

export default Ring;
