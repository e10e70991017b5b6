import { countText, cycleName } from '@fitness-benchmark-tracker/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../components/Button';
import Group from '../../components/Group';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import { resultText } from '../../utils/format';
import ScoreMarks from './ScoreMarks';
import { useJudge } from './useJudge';

const FIRST_SHOWN = 8;

/** Every quarter's score, newest first. Hidden ones stay listed, so that they can come back. */
const ScoreHistory = ({ movement, scores, loadUnit, onToggleHidden }) => {
  const navigation = useNavigation();
  const judge = useJudge();
  const [showsAll, setShowsAll] = useState(false);
  return (
    <Group label="History" count={countText(scores.length, 'quarter')}>
      {[...scores]
        .reverse()
        .slice(0, showsAll ? undefined : FIRST_SHOWN)
        .map((score) => {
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
                onPress={() => onToggleHidden(score)}
              />
            </Row>
          );
          return (
            <ListRow
              key={score.id}
              title={resultText(movement, score, loadUnit)}
              subtitle={quarter}
              trailing={actions}
            >
              <ScoreMarks score={score} judged={judge(score)} />
            </ListRow>
          );
        })}
      {!showsAll && scores.length > FIRST_SHOWN && (
        <Button kind="quiet" label="Show all quarters" onPress={() => setShowsAll(true)} />
      )}
    </Group>
  );
};

export default ScoreHistory;
