import { cycleName, movementById, percentOf } from '@fitness-benchmark-tracker/rules';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import RiseIn from '../../components/RiseIn';
import Row from '../../components/Row';
import { space } from '../../constants/theme';
import { useQuarter } from '../../data/quarters';
import { useLoadUnit } from '../../data/units';
import { resultText } from '../../utils/format';
import { ownTarget } from '../../utils/program';
import MovementRing from './MovementRing';
import OutcomeNotice from './OutcomeNotice';
import ScoreMarks from './ScoreMarks';
import { useJudge } from './useJudge';

/** All that there is to say of a save, by the target and goal of the score's own quarter. */
const ScoreOutcome = ({ answer }) => {
  const { score } = answer;
  const loadUnit = useLoadUnit();
  const movement = movementById(score.movementId);
  const target = ownTarget(useQuarter(score.cycleId), movement.id);
  const judged = useJudge()(score);
  const { previous } = judged;

  return (
    <>
      <OutcomeNotice answer={answer} />
      <RiseIn order={2}>
        <Card>
          <Row wraps gap={space.l} style={styles.columns}>
            <MovementRing
              size={112}
              movement={movement}
              score={score}
              percent={target && percentOf(score.value, target.targetValue)}
              target={target}
              cycleId={score.cycleId}
            />
            <View style={styles.against}>
              <AppText kind="eyebrow" tone="secondary">
                {previous ? `Against ${cycleName(previous.cycleId)}` : 'Nothing to compare yet'}
              </AppText>
              <AppText kind={previous ? 'headline' : 'note'}>
                {previous
                  ? resultText(movement, previous, loadUnit)
                  : 'Later quarters are measured against this score.'}
              </AppText>
              {/* The ring says so itself when the load was light. */}
              <ScoreMarks score={score} judged={{ ...judged, isLighterThanTarget: false }} />
            </View>
          </Row>
        </Card>
      </RiseIn>
    </>
  );
};

const styles = StyleSheet.create({
  columns: { justifyContent: 'center' },
  against: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: space.xs },
});

export default ScoreOutcome;
