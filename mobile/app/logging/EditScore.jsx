import { cycleName, movementById } from '@fitness-benchmark-tracker/rules';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import DetailScreen from '../../components/DetailScreen';
import Group from '../../components/Group';
import LeaveGuard from '../../components/LeaveGuard';
import ListRow from '../../components/ListRow';
import Loading from '../../components/Loading';
import { REVISIONS } from '../../data/scores';
import { useMe } from '../../data/me';
import { useLoadUnit } from '../../data/units';
import { useApi } from '../../data/api';
import { momentText, resultText } from '../../utils/format';
import SaveFooter from './SaveFooter';
import ScoreFields from './ScoreFields';
import { useScoreFields } from './useScoreFields';
import { useChangeScore } from './useChangeScore';

const EarlierValues = ({ movement, scoreId }) => {
  const api = useApi();
  const loadUnit = useLoadUnit();
  const query = useQuery({
    queryKey: [...REVISIONS, scoreId],
    queryFn: () => api.get(`scores/${scoreId}/revisions`),
  });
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
  const change = useChangeScore(() => setDone(true));

  // After a render, so that the leave guard has stood down.
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  const submit = () => {
    const figures = fields.read();
    if (!figures) return;
    // Only what was touched is sent, so that another phone's edit to the rest stands. After a
    // failure everything is, since that attempt may have landed.
    const changes = Object.entries(figures).filter(
      ([name, value]) => change.error || value !== score[name],
    );
    if (changes.length > 0) change.run(score, Object.fromEntries(changes));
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
      busy={change.busy}
      footer={<SaveFooter label="Save changes" error={change.error} onPress={submit} />}
    >
      <ScoreFields movement={movement} fields={fields} startAt={score.value} onSubmit={submit} />
      {score.editedAt && <EarlierValues movement={movement} scoreId={score.id} />}
      <LeaveGuard when={fields.isChanged && !isDone} />
    </DetailScreen>
  );
};

export default EditScore;
