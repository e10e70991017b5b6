import { cycleName, movementById } from '@fitness-benchmark-tracker/rules';
import { useEffect, useState } from 'react';
import Button from '../../components/Button';
import DetailScreen from '../../components/DetailScreen';
import Group from '../../components/Group';
import LeaveGuard from '../../components/LeaveGuard';
import ListRow from '../../components/ListRow';
import Loading from '../../components/Loading';
import WriteNotice from '../../components/WriteNotice';
import { useMe } from '../../data/me';
import { useChangeScore, useRevisions } from '../../data/scores';
import { useLoadUnit } from '../../data/units';
import { haptics } from '../../services/haptics';
import { momentText, resultText } from '../../utils/format';
import ScoreFields from './ScoreFields';
import { useScoreFields } from './useScoreFields';

const EarlierValues = ({ movement, scoreId }) => {
  const loadUnit = useLoadUnit();
  const query = useRevisions(scoreId);
  return (
    <Group label="Earlier values">
      {query.data?.revisions.map((was, index) => (
        <ListRow
          key={index}
          title={resultText(movement, was, loadUnit)}
          subtitle={`Saved ${momentText(was.savedAt)}`}
        />
      )) ?? <Loading query={query} />}
    </Group>
  );
};

const EditScore = ({ navigation, route }) => {
  const { scores } = useMe();
  // The score as the form opened on it, which is what "unchanged" is measured against.
  const [score] = useState(() => scores.find(({ id }) => id === route.params.scoreId));
  const movement = movementById(score.movementId);
  const fields = useScoreFields(movement, { valueText: String(score.value), loadKg: score.loadKg });
  const [isDone, setDone] = useState(false);

  const write = useChangeScore({
    onSaved: () => {
      haptics.commit();
      setDone(true);
    },
  });

  // After a render, so that the leave guard has stood down.
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  const submit = () => {
    const figures = fields.read();
    if (!figures) return;
    // Only what was touched is sent, so that another phone's edit to the rest stands. That includes
    // a field that was put back, since an earlier attempt may have landed.
    const changes = Object.entries(figures).filter(
      ([name, figure]) => figure !== score[name] || name in (write.input ?? {}),
    );
    if (changes.length > 0) write.run({ id: score.id, ...Object.fromEntries(changes) });
    else setDone(true);
  };

  return (
    <DetailScreen
      eyebrow={`Edit score · ${cycleName(score.cycleId)}`}
      title={movement.name}
      summary={
        score.hidden
          ? 'This score is hidden, and stays hidden after an edit.'
          : 'The earlier value is kept, and the score is marked as edited.'
      }
      busy={write.busy}
      footer={<Button label="Save changes" onPress={submit} />}
    >
      <ScoreFields movement={movement} fields={fields} startAt={score.value} onSubmit={submit} />
      <WriteNotice write={{ ...write, retry: submit }} title="Score not changed" />
      {score.editedAt && <EarlierValues movement={movement} scoreId={score.id} />}
      <LeaveGuard when={fields.isChanged && !isDone} />
    </DetailScreen>
  );
};

export default EditScore;
