import { personalRecord, scoreBefore } from '@fitness-benchmark-tracker/rules';
import { StyleSheet } from 'react-native';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import TrendPill from './TrendPill';
import { space } from '../../constants/theme';

/** A score's change from the one before it, and whether it is the PR, edited or hidden. */
const ScoreMarks = ({ movement, score, scores }) => {
  const previous = !score.hidden && scoreBefore(scores, movement.id, score.cycleId);
  return (
    <Row wraps gap={6} style={styles.marks}>
      {previous && <TrendPill movement={movement} change={score.value - previous.value} />}
      {personalRecord(scores, movement.id)?.id === score.id && <Pill icon="trophy" label="PR" />}
      {score.editedAt && <Pill icon="pencil" tone="secondary" label="Edited" />}
      {score.hidden && <Pill icon="eye-off" tone="secondary" label="Hidden" />}
    </Row>
  );
};

const styles = StyleSheet.create({ marks: { marginTop: space.xs } });

export default ScoreMarks;
