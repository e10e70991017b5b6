import { countText, cycleName } from '@fitness-benchmark-tracker/rules';
import { useNavigation } from '@react-navigation/native';
import BusyOverlay from '../../components/BusyOverlay';
import Button from '../../components/Button';
import Group from '../../components/Group';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import WriteNotice from '../../components/WriteNotice';
import { useChangeScore } from '../../data/scores';
import { useLoadUnit } from '../../data/units';
import { haptics } from '../../services/haptics';
import { joinFacts, resultText } from '../../utils/format';
import ScoreMarks from './ScoreMarks';
import { useJudge } from './useJudge';
import { useShownCount } from './useShownCount';

const FIRST_SHOWN = 6;

const ORIGINS = { coach: 'Logged by a coach', import: 'From gym records' };

const HistoryRow = ({ movement, score, judged }) => {
  const navigation = useNavigation();
  const loadUnit = useLoadUnit();
  const hiding = useChangeScore({ onSaved: haptics.commit });
  const quarter = cycleName(score.cycleId);

  const actions = (
    <Row>
      <IconButton
        icon="pencil-outline"
        label={`Edit ${quarter} score`}
        onPress={() => navigation.navigate('EditScore', { scoreId: score.id })}
      />
      <IconButton
        icon={score.hidden ? 'eye-outline' : 'eye-off-outline'}
        label={`${score.hidden ? 'Unhide' : 'Hide'} ${quarter} score`}
        onPress={() => hiding.run({ id: score.id, hidden: !score.hidden })}
      />
    </Row>
  );

  return (
    <>
      <ListRow
        title={resultText(movement, score, loadUnit)}
        subtitle={joinFacts(quarter, ORIGINS[score.enteredBy])}
        trailing={actions}
      >
        <ScoreMarks score={score} judged={judged} showsRecord={judged.isRecord}>
          {score.editedAt && <Pill icon="pencil" tone="secondary" label="Edited" />}
          {score.hidden && <Pill icon="eye-off" tone="secondary" label="Hidden" />}
        </ScoreMarks>
      </ListRow>
      <WriteNotice write={hiding} title="Score not changed" />
      {hiding.busy && <BusyOverlay />}
    </>
  );
};

/** Every quarter's score, newest first. Hidden ones stay listed, so that they can come back. */
const ScoreHistory = ({ movement, scores }) => {
  const judge = useJudge({ fetches: true });
  const { count, drawn, showMore } = useShownCount(FIRST_SHOWN);
  return (
    <Group label="History" count={countText(scores.length, 'quarter')}>
      {scores
        .slice(-drawn)
        .reverse()
        .map((score) => (
          <HistoryRow key={score.id} movement={movement} score={score} judged={judge(score)} />
        ))}
      {scores.length > count && (
        <Button kind="quiet" label="Show earlier scores" onPress={showMore} />
      )}
    </Group>
  );
};

export default ScoreHistory;
