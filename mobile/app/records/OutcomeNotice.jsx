import {
  meetsGoal,
  movementById,
  scoreText,
  standingToRecord,
} from '@fitness-benchmark-tracker/rules';
import { useEffect } from 'react';
import Notice from '../../components/Notice';
import { useBanners } from '../../data/banners';
import { useMe } from '../../data/me';
import { useQuarter } from '../../data/quarters';
import { useLoadUnit } from '../../data/units';
import { haptics } from '../../services/haptics';
import { sound } from '../../services/sound';
import { joinFacts, resultText } from '../../utils/format';
import { aimsOf } from '../../utils/program';
import RecordMoment from './RecordMoment';
import { standingText } from './wording';

/** What a save did: the moment for a new PR or else a quiet line, and whether it met the goal. */
const OutcomeNotice = ({ answer }) => {
  const { score, newRecord } = answer;
  const { scores } = useMe();
  const loadUnit = useLoadUnit();
  const movement = movementById(score.movementId);
  const { target, goal } = aimsOf(useQuarter(score.cycleId), movement.id);
  const { records, dismissOwn } = useBanners(movement.id);
  const record = newRecord && records.find((each) => each.score.id === score.id);
  const standing = !newRecord && standingToRecord(scores, answer, target);

  useEffect(() => {
    if (!newRecord) return haptics.commit();
    haptics.celebrate();
    sound.play('record');
  }, [newRecord, score.id, score.value]);

  return (
    <>
      {record ? (
        <RecordMoment record={record} onDismiss={dismissOwn} />
      ) : (
        <Notice
          tone="success"
          title={joinFacts(`${movement.name} saved`, resultText(movement, score, loadUnit))}
          message={standing ? standingText(movement, standing) : null}
        />
      )}
      {meetsGoal(score, goal) && (
        <Notice
          tone="success"
          icon="flag-checkered"
          title="Goal met"
          message={`You set out for ${scoreText(movement, goal)}, and did ${score.value}.`}
        />
      )}
    </>
  );
};

export default OutcomeNotice;
