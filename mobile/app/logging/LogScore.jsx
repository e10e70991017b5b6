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
import { useScoreDrafts } from '../../data/scoreDrafts';
import { openCycleIds, unloggedMovements } from '../../utils/program';
import PracticeButton from '../clock/PracticeButton';
import WeekResults from '../recap/WeekResults';
import ScoreForm from './ScoreForm';
import ScoreSaved from './ScoreSaved';
import { untested } from './stations';

const Step = ({ movement, cycleId, onNext, onDone }) => {
  const me = useMe();
  const drafts = useScoreDrafts().filter((draft) => draft.cycleId === cycleId);
  const [answer, setAnswer] = useState(null);
  const isOpen = openCycleIds(me).includes(cycleId);
  // An open form stays if the week closes meanwhile: a save whose reply was lost can still be confirmed.
  const [wasOpen] = useState(isOpen);

  const goOn = (next) => {
    setAnswer(null);
    onNext(next);
  };
  const next = untested(me.scores, drafts, cycleId).find((each) => each !== movement);
  const onward = next
    ? { label: `Next: ${next.name}`, onPress: () => goOn(next) }
    : { label: 'Done', onPress: onDone };

  if (answer) {
    const left = unloggedMovements(withScore(me.scores, answer.score), cycleId);
    if (left.length === 0) return <WeekResults cycleId={cycleId} answer={answer} />;
    return (
      <ScoreSaved
        answer={answer}
        drafts={drafts}
        onward={next && onward}
        onPick={goOn}
        onDone={onDone}
      />
    );
  }
  if (isOpen || wasOpen) {
    return <ScoreForm movement={movement} cycleId={cycleId} onward={onward} onSaved={setAnswer} />;
  }
  return (
    <DetailScreen
      eyebrow={`Log score · ${cycleName(cycleId)}`}
      title={movement.name}
      footer={<PracticeButton />}
    >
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
    key={`${params.cycleId} ${params.movementId}`}
    movement={movementById(params.movementId)}
    cycleId={params.cycleId}
    onNext={({ id }) => navigation.setParams({ movementId: id })}
    onDone={navigation.goBack}
  />
);

export default LogScore;
