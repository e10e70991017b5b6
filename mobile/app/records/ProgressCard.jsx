import { cycleName, shownLoadKg } from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Segmented from '../../components/Segmented';
import { useLoadUnit } from '../../data/units';
import { joinFacts, loadOf, resultText } from '../../utils/format';
import { CHART_VIEWS } from './chartViews';
import ComparisonPills, { VERDICT_TONES } from './ComparisonPills';
import ScoreChart from './ScoreChart';
import { useJudge } from './useJudge';

// As many thumb-wide columns as a small phone holds.
const FIRST_PLOTTED = 6;

const hasLoad = ({ loadKg }) => loadKg !== null;

const targetAsScore = (movement, target, loadUnit) =>
  target && { value: target.targetValue, loadKg: shownLoadKg(movement, target, loadUnit) };

/** The chart of `scores` (visible ones, oldest first), headed by whichever point is touched. */
const ProgressCard = ({ movement, scores, target }) => {
  const loadUnit = useLoadUnit();
  const judge = useJudge();
  const [viewName, setViewName] = useState('score');
  const [selectedId, setSelectedId] = useState(null);
  const [plotsAll, setPlotsAll] = useState(false);

  const hasLoads = scores.some(hasLoad);
  const view = (hasLoads && CHART_VIEWS.find(({ value }) => value === viewName)) || CHART_VIEWS[0];
  const canPlot = (score) => Boolean(score) && (!view.needsLoad || hasLoad(score));
  const plottable = scores.filter(canPlot);
  const plotted = plotsAll ? plottable : plottable.slice(-FIRST_PLOTTED);
  const selected = plotted.find(({ id }) => id === selectedId) ?? plotted.at(-1);
  const { comparison } = judge(selected);
  const change = comparison && view.changeOf?.(comparison, loadUnit);
  const aim = targetAsScore(movement, target, loadUnit);

  const points = plotted.map((score) => ({
    id: score.id,
    figure: view.figureOf(score, movement, loadUnit),
    label: cycleName(score.cycleId),
    spoken: `${cycleName(score.cycleId)}: ${resultText(movement, score, loadUnit)}`,
  }));

  return (
    <Card>
      {hasLoads && (
        <Segmented label="Chart" options={CHART_VIEWS} value={view.value} onChange={setViewName} />
      )}
      <View>
        <Row wraps gap={6} style={styles.headline}>
          <AppText kind="hero" style={styles.figure}>
            {view.textOf(selected, movement, loadUnit)}
          </AppText>
          {comparison && !view.changeOf && (
            <ComparisonPills movement={movement} comparison={comparison} />
          )}
          {change && <Pill tone={VERDICT_TONES[comparison.verdict]} label={change} />}
        </Row>
        <Row spread wraps rowGap={0}>
          <AppText kind="note" tone="secondary">
            {joinFacts(
              cycleName(selected.cycleId),
              view.needsLoad
                ? resultText(movement, selected, loadUnit)
                : loadOf(selected, loadUnit),
            )}
          </AppText>
          {canPlot(aim) && (
            <AppText kind="note" tone="success">
              {`- - Target ${view.textOf(aim, movement, loadUnit)}`}
            </AppText>
          )}
        </Row>
      </View>
      <ScoreChart
        points={points}
        target={canPlot(aim) ? view.figureOf(aim, movement, loadUnit) : null}
        selectedId={selected.id}
        onSelect={setSelectedId}
      />
      {plottable.length > FIRST_PLOTTED && (
        <Button
          kind="link"
          compact
          label={
            plotsAll ? `Chart the last ${FIRST_PLOTTED}` : `Chart all ${plottable.length} quarters`
          }
          onPress={() => setPlotsAll(!plotsAll)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ headline: { minHeight: 40 }, figure: { marginRight: 6 } });

export default ProgressCard;
