import {
  scoreText,
  cycleName,
  fullDate,
  latestScore,
  movementById,
  nextWeekToOpen,
  personalRecord,
  scoresOf,
  trendOf,
  visibleScores,
} from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import Button from '../../components/Button';
import DetailScreen from '../../components/DetailScreen';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import RiseIn from '../../components/RiseIn';
import StatTiles from '../../components/StatTiles';
import { useBanners } from '../../data/banners';
import { useMe } from '../../data/me';
import { useLoadUnit } from '../../data/units';
import { joinFacts, loadOf, NO_VALUE } from '../../utils/format';
import { aimsOf, nextRecordText, openCycleIds } from '../../utils/program';
import { goalProgress } from '../goals/goalProgress';
import BestAtEachLoad from './BestAtEachLoad';
import NewRecords from './NewRecords';
import ProgressCard from './ProgressCard';
import ScoreHistory from './ScoreHistory';
import { trendText } from './wording';

const emptyMessage = (me, hasHidden) => {
  if (hasHidden) return 'Unhide a score below to see it here again.';
  if (openCycleIds(me).length > 0) return 'Log your first score to start the chart.';
  return `Your first benchmark week starts ${fullDate(nextWeekToOpen(me).benchmarkWeekStart)}.`;
};

/** An edit, hide or unhide earns no banner, so a PR that it moves is reported quietly. */
const MovedRecordNotice = ({ movement, record }) => {
  const value = record?.value ?? null;
  const [seen, setSeen] = useState({ value, hasMoved: false });
  const { records } = useBanners(movement.id);
  if (seen.value !== value) setSeen({ value, hasMoved: true });
  if (!seen.hasMoved || records.length > 0) return null;
  return (
    <Notice
      message={
        record ? `Your PR is now ${scoreText(movement, value)}` : 'No visible score, so no PR'
      }
    />
  );
};

const Movement = ({ navigation, route }) => {
  const me = useMe();
  const loadUnit = useLoadUnit();
  const movement = movementById(route.params.movementId);
  const history = scoresOf(me.scores, movement.id);
  const visible = visibleScores(history, movement.id);
  const record = personalRecord(history, movement.id);
  const { goal, target } = aimsOf(me, movement.id);
  const trend = trendOf(history, movement.id, target);

  const tile = (icon, label, score) => ({
    icon,
    label,
    value: score ? scoreText(movement, score.value) : NO_VALUE,
    detail: score?.cycleId && joinFacts(loadOf(score, loadUnit), cycleName(score.cycleId)),
  });
  const tiles = [
    tile('trophy-outline', 'PR', record),
    tile('history', 'Latest', latestScore(history, movement.id)),
    {
      ...tile('flag-checkered', 'Goal', goal === null ? null : { value: goal }),
      detail: goal !== null && goalProgress(me, movement).text,
    },
  ];

  const openIds = openCycleIds(me);
  const log = (cycleId) => navigation.navigate('LogScore', { movementId: movement.id, cycleId });
  const footer = (
    <>
      <MovedRecordNotice movement={movement} record={record} />
      {openIds.map((cycleId) => (
        <Button
          key={cycleId}
          label={cycleId === me.cycle.id ? 'Log score' : `Log ${cycleName(cycleId)} score`}
          onPress={() => log(cycleId)}
        />
      ))}
      {openIds.length === 0 && (
        <Button
          kind="quiet"
          icon="lock-outline"
          label="Logging is closed"
          onPress={() => log(me.cycle.id)}
        />
      )}
    </>
  );

  return (
    <DetailScreen
      eyebrow={`Most ${movement.unit} in one minute`}
      title={movement.name}
      summary={[
        trend && trendText(movement, trend, loadUnit),
        record && nextRecordText(history, movement),
      ]
        .filter(Boolean)
        .join('\n')}
      footer={footer}
    >
      <NewRecords movementId={movement.id} />
      <RiseIn>
        <StatTiles tiles={tiles} />
      </RiseIn>
      <RiseIn order={1}>
        {visible.length > 0 ? (
          <ProgressCard movement={movement} scores={visible} target={target} />
        ) : (
          <EmptyState
            icon="chart-line"
            title="No scores to chart"
            message={emptyMessage(me, history.length > 0)}
          />
        )}
      </RiseIn>
      {history.length > 0 && (
        <RiseIn order={2}>
          <BestAtEachLoad movement={movement} scores={history} />
          <ScoreHistory movement={movement} scores={history} />
        </RiseIn>
      )}
    </DetailScreen>
  );
};

export default Movement;
