import { cycleName, MOVEMENTS, percentOf, scoreBefore } from '@fitness-benchmark-tracker/rules';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailScreen from '../../components/DetailScreen';
import MovementChips from './MovementChips';
import MovementRing from '../records/MovementRing';
import RiseIn from '../../components/RiseIn';
import Row from '../../components/Row';
import TrendPill from '../records/TrendPill';
import { StyleSheet } from 'react-native';
import { useMe } from '../../data/me';
import { useLoadUnit } from '../../data/units';
import { joinFacts } from '../../utils/format';
import { ownTarget } from '../../utils/program';
import OutcomeNotice from '../records/OutcomeNotice';

/** Shows the score against its target, and offers the first of the movements `left`. */
const ScoreSaved = ({ movement, answer, left, onNext, onDone }) => {
  const me = useMe();
  const loadUnit = useLoadUnit();
  const { score } = answer;
  const target = ownTarget(me, movement.id);
  const previous = scoreBefore(me.scores, movement.id, score.cycleId);

  const footer = (
    <>
      <Button label={`Next: ${left[0].name}`} onPress={() => onNext(left[0])} />
      <Button kind="quiet" label="Done" onPress={onDone} />
    </>
  );

  return (
    <DetailScreen
      eyebrow={joinFacts(
        cycleName(score.cycleId),
        `${MOVEMENTS.length - left.length} of ${MOVEMENTS.length} logged`,
      )}
      title="Score saved"
      footer={footer}
    >
      <RiseIn>
        <OutcomeNotice answer={answer} />
        <Card>
          <MovementRing
            size={168}
            movement={movement}
            score={score}
            percent={target && percentOf(score.value, target.targetValue)}
            target={target}
            cycleId={score.cycleId}
            loadUnit={loadUnit}
          />
          {previous && (
            <Row wraps style={styles.trend}>
              <TrendPill movement={movement} change={score.value - previous.value} />
              <AppText
                kind="note"
                tone="secondary"
              >{`against ${cycleName(previous.cycleId)}`}</AppText>
            </Row>
          )}
        </Card>
        <Card label="So far">
          <MovementChips scores={me.scores} cycleId={score.cycleId} onPick={onNext} />
        </Card>
      </RiseIn>
    </DetailScreen>
  );
};

const styles = StyleSheet.create({ trend: { justifyContent: 'center' } });

export default ScoreSaved;
