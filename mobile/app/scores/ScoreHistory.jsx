import { counted, cycleName } from '@fitness-benchmark-tracker/rules';
import { useNavigation } from '@react-navigation/native';
import Group from '../../components/Group';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import { resultText } from '../../utils/format';
import ScoreMarks from './ScoreMarks';

/** Every quarter's score, newest first. Hidden ones stay listed, so that they can come back. */
const ScoreHistory = ({ movement, scores, loadUnit, onToggleHidden }) => {
  const navigation = useNavigation();
  return (
    <Group label="History" count={counted(scores.length, 'quarter')}>
      {[...scores].reverse().map((score) => {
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
            <ScoreMarks movement={movement} score={score} scores={scores} />
          </ListRow>
        );
      })}
    </Group>
  );
};

export default ScoreHistory;
