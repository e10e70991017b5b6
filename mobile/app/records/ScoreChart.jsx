import { withCommas } from '@fitness-benchmark-tracker/rules';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { space, TOUCH_SIZE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { chartScale } from '../../utils/chartScale';

const PLOT_HEIGHT = 130;
const INSET = 10;
const HEIGHT = PLOT_HEIGHT + 2 * INSET;
const LABELS_HEIGHT = 36;
const AXIS_CHARACTER_WIDTH = 8;

const Plot = ({ places, selected, width, rules, targetY }) => {
  const theme = useTheme();
  const line = places.map(({ x, y }, index) => `${index ? 'L' : 'M'}${x} ${y}`).join(' ');
  // A round cap on a stroke of no length is a dot, so one path draws them all.
  const dots = places.map(({ x, y }) => `M${x} ${y} h0.01`).join(' ');
  const across = (y) => ({ x1: 0, x2: width, y1: y, y2: y });
  return (
    <Svg width={width} height={HEIGHT}>
      <Defs>
        <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={theme.button} stopOpacity={0.5} />
          <Stop offset="1" stopColor={theme.button} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={rules.map((y) => `M0 ${y} H${width}`).join(' ')} stroke={theme.well} />
      <Path d={`${line} V${HEIGHT} H${places[0].x} Z`} fill="url(#fade)" />
      {targetY !== null && (
        <Line {...across(targetY)} stroke={theme.success} strokeWidth={1.5} strokeDasharray="5 5" />
      )}
      <Path d={line} fill="none" stroke={theme.accent} strokeWidth={2.5} strokeLinejoin="round" />
      <Path d={dots} stroke={theme.accent} strokeWidth={7} strokeLinecap="round" />
      <Circle
        cx={selected.x}
        cy={selected.y}
        r={6.5}
        fill={theme.button}
        stroke={theme.text}
        strokeWidth={2.5}
      />
    </Svg>
  );
};

const Columns = ({ points, width, selectedId, onSelect }) => (
  <Row gap={0} role="radiogroup" aria-label="Scores by quarter">
    {points.map(({ id, label, spoken }) => (
      <Touchable
        key={id}
        role="radio"
        aria-label={spoken}
        aria-checked={id === selectedId}
        style={[styles.column, { width }]}
        onPress={() => onSelect(id)}
      >
        <AppText kind="small" tone={id === selectedId ? 'text' : 'secondary'} centered inFixedShape>
          {label.replace(' ', '\n')}
        </AppText>
      </Touchable>
    ))}
  </Row>
);

/**
 * One column for each of `points`, `{ id, figure, label, spoken }`, wide enough for a thumb. More
 * than fit will scroll, with the newest in view. It draws once it knows its width.
 */
const ScoreChart = ({ points, target, selectedId, onSelect }) => {
  const scroller = useRef(null);
  const [viewWidth, setViewWidth] = useState(null);
  const columnWidth = Math.max(TOUCH_SIZE, Math.floor(viewWidth / points.length));

  const figures = points.map(({ figure }) => figure);
  const { ticks, shareOf } = chartScale(target === null ? figures : [...figures, target]);
  const yOf = (figure) => INSET + PLOT_HEIGHT * (1 - shareOf(figure));
  const places = points.map(({ id, figure }, index) => ({
    id,
    x: (index + 0.5) * columnWidth,
    y: yOf(figure),
  }));
  const axisWidth = withCommas(ticks.at(-1)).length * AXIS_CHARACTER_WIDTH + space.xs;

  return (
    <Row gap={0} style={styles.chart}>
      <View aria-hidden style={[styles.axis, { width: axisWidth }]}>
        {ticks.map((tick) => (
          <AppText
            key={tick}
            kind="small"
            tone="secondary"
            inFixedShape
            style={[styles.tick, { top: yOf(tick) - 7 }]}
          >
            {withCommas(tick)}
          </AppText>
        ))}
      </View>
      <ScrollView
        horizontal
        ref={scroller}
        showsHorizontalScrollIndicator={false}
        // A covered screen reports no width, which is no reason to take the chart down.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setViewWidth(layout.width)}
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      >
        {viewWidth !== null && (
          <>
            <View aria-hidden style={styles.plot}>
              <Plot
                places={places}
                selected={places.find(({ id }) => id === selectedId)}
                width={columnWidth * points.length}
                rules={ticks.map(yOf)}
                targetY={target === null ? null : yOf(target)}
              />
            </View>
            <Columns
              points={points}
              width={columnWidth}
              selectedId={selectedId}
              onSelect={onSelect}
            />
          </>
        )}
      </ScrollView>
    </Row>
  );
};

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start', minHeight: HEIGHT + LABELS_HEIGHT, marginRight: -space.s },
  axis: { height: HEIGHT },
  tick: { position: 'absolute' },
  plot: { position: 'absolute' },
  column: { paddingTop: HEIGHT + space.xs },
});

export default ScoreChart;
