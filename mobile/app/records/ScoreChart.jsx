import { cycleName } from '@fitness-benchmark-tracker/rules';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { space, TOUCH_SIZE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { chartScale } from '../../utils/chartScale';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';

const PLOT_HEIGHT = 130;
const INSET = 10;
const HEIGHT = PLOT_HEIGHT + 2 * INSET;
const AXIS_WIDTH = 28;

const Plot = ({ points, width, rules, targetY, selectedId }) => {
  const theme = useTheme();
  const line = points.map(({ x, y }, index) => `${index ? 'L' : 'M'}${x} ${y}`).join(' ');
  const across = (y) => ({ x1: 0, x2: width, y1: y, y2: y });
  return (
    <Svg width={width} height={HEIGHT}>
      <Defs>
        <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={theme.button} stopOpacity={0.5} />
          <Stop offset="1" stopColor={theme.button} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {rules.map((y) => (
        <Line key={y} {...across(y)} stroke={theme.well} />
      ))}
      <Path d={`${line} V${HEIGHT} H${points[0].x} Z`} fill="url(#fade)" />
      {targetY !== null && (
        <Line {...across(targetY)} stroke={theme.success} strokeWidth={1.5} strokeDasharray="5 5" />
      )}
      <Path d={line} fill="none" stroke={theme.accent} strokeWidth={2.5} strokeLinejoin="round" />
      {points.map(({ id, x, y }) => (
        <Circle
          key={id}
          cx={x}
          cy={y}
          r={id === selectedId ? 6.5 : 3.5}
          fill={id === selectedId ? theme.button : theme.accent}
          stroke={id === selectedId ? theme.text : 'none'}
          strokeWidth={2.5}
        />
      ))}
    </Svg>
  );
};

/** One column a score, each wide enough for a thumb; a long history scrolls, newest in view. */
const ScoreChart = ({ scores, targetValue, selectedId, describe, onSelect }) => {
  const scroller = useRef(null);
  const [viewWidth, setViewWidth] = useState(0);
  const columnWidth = Math.max(TOUCH_SIZE, Math.floor(viewWidth / scores.length));

  const { ticks, shareOf } = chartScale([
    ...scores.map(({ value }) => value),
    targetValue ?? scores[0].value,
  ]);
  const yOf = (value) => INSET + PLOT_HEIGHT * (1 - shareOf(value));
  const points = scores.map(({ id, value }, index) => ({
    id,
    x: (index + 0.5) * columnWidth,
    y: yOf(value),
  }));

  return (
    <Row gap={0} style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {ticks.map((tick) => (
          <AppText
            key={tick}
            kind="small"
            tone="secondary"
            inFixedShape
            style={[styles.tick, { top: yOf(tick) - 7 }]}
          >
            {tick}
          </AppText>
        ))}
      </View>
      <ScrollView
        horizontal
        ref={scroller}
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      >
        <View aria-hidden style={styles.plot}>
          <Plot
            points={points}
            width={columnWidth * scores.length}
            rules={ticks.map(yOf)}
            targetY={targetValue === null ? null : yOf(targetValue)}
            selectedId={selectedId}
          />
        </View>
        <Row gap={0} role="radiogroup" aria-label="Scores by quarter">
          {scores.map((score) => (
            <Touchable
              key={score.id}
              role="radio"
              aria-label={describe(score)}
              aria-checked={score.id === selectedId}
              style={[styles.column, { width: columnWidth }]}
              onPress={() => onSelect(score.id)}
            >
              <AppText
                kind="small"
                tone={score.id === selectedId ? 'text' : 'secondary'}
                centered
                inFixedShape
              >
                {cycleName(score.cycleId).replace(' ', '\n')}
              </AppText>
            </Touchable>
          ))}
        </Row>
      </ScrollView>
    </Row>
  );
};

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start', marginRight: -space.m },
  axis: { width: AXIS_WIDTH, height: HEIGHT },
  tick: { position: 'absolute' },
  plot: { position: 'absolute' },
  column: { paddingTop: HEIGHT + space.xs },
});

export default ScoreChart;
