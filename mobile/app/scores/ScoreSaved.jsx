import { cycleName, MOVEMENTS, percentOf, scoreBefore } from '@fitness-benchmark-tracker/rules';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailScreen from '../../components/DetailScreen';
import MovementChips from '../../components/MovementChips';
import MovementRing from '../../components/MovementRing';
import RiseIn from '../../components/RiseIn';
import Row from '../../components/Row';
import TrendPill from '../../components/TrendPill';
import { StyleSheet } from 'react-native';
import { useMe } from '../../context/MeContext';
import { usePreferences } from '../../context/PreferencesContext';
import { facts } from '../../utils/format';
import { ownTarget } from '../../utils/program';
import OutcomeNotice from './OutcomeNotice';

/** Shows the score against its target, and offers the first of the movements `left`. */
const ScoreSaved = ({ movement, answer, left, onNext, onDone }) => {
  const me = useMe();
  const { loadUnit } = usePreferences();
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
      eyebrow={facts(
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
