import {
  cycleName,
  movementById,
  weekClosedRefusal,
  withScore,
} from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import DetailScreen from '../../components/DetailScreen';
import EmptyState from '../../components/EmptyState';
import { useMe } from '../../data/me';
import { openCycleIds, unloggedMovements } from '../../utils/program';
import ScoreForm from './ScoreForm';
import ScoreSaved from './ScoreSaved';
import WeekResults from '../recap/WeekResults';

const Step = ({ movement, cycleId, onNext, onDone }) => {
  const me = useMe();
  const [answer, setAnswer] = useState(null);
  const isOpen = openCycleIds(me).includes(cycleId);
  // An open form stays if the week closes meanwhile: a save whose reply was lost can still be confirmed.
  const [wasOpen] = useState(isOpen);

  const goOn = (next) => {
    setAnswer(null);
    onNext(next);
  };

  if (answer) {
    const left = unloggedMovements(withScore(me.scores, answer.score), cycleId);
    if (left.length === 0) return <WeekResults cycleId={cycleId} answer={answer} />;
    return (
      <ScoreSaved movement={movement} answer={answer} left={left} onNext={goOn} onDone={onDone} />
    );
  }
  if (isOpen || wasOpen)
    return <ScoreForm movement={movement} cycleId={cycleId} onSaved={setAnswer} />;
  return (
    <DetailScreen eyebrow={`Log score · ${cycleName(cycleId)}`} title={movement.name}>
      <EmptyState
        icon="calendar-lock"
        title="Logging is closed"
        message={weekClosedRefusal(me, cycleId).reason}
      />
    </DetailScreen>
  );
};

/** One screen for the whole week: form, result, next form, and after the fourth the summary. */
const LogScore = ({ navigation, route: { params } }) => (
  <Step
    key={params.movementId}
    movement={movementById(params.movementId)}
    cycleId={params.cycleId}
    onNext={({ id }) => navigation.setParams({ movementId: id })}
    onDone={navigation.goBack}
  />
);

export default LogScore;
