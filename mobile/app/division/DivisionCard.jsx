import {
  entryFor,
  isLighterThanTarget,
  latestScore,
  MOVEMENTS,
  percentOf,
} from '@fitness-benchmark-tracker/rules';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { useMe } from '../../data/me';
import { useLoadUnit } from '../../data/units';
import { joinFacts, resultText, targetText } from '../../utils/format';

/** A target, with the member's latest score under it as that division's ring would count it. */
const TargetRow = ({ movement, target }) => {
  const loadUnit = useLoadUnit();
  const score = latestScore(useMe().scores, movement.id);
  const percent = score && percentOf(score.value, target.targetValue);
  const isLighter = score && isLighterThanTarget(score, target);
  return (
    <View style={styles.target}>
      <Row spread wraps rowGap={0}>
        <AppText kind="strong">{movement.name}</AppText>
        <AppText kind="strong">{targetText(movement, target, loadUnit)}</AppText>
      </Row>
      {score && (
        <Row spread wraps rowGap={0}>
          <AppText kind="note" tone="secondary">
            {`You: ${resultText(movement, score, loadUnit)}`}
          </AppText>
          <AppText kind="note" tone={percent === 100 && !isLighter ? 'success' : 'secondary'}>
            {joinFacts(`${percent}%`, isLighter && 'lighter load')}
          </AppText>
        </Row>
      )}
    </View>
  );
};

const DivisionCard = ({ id, name, onChoose }) => {
  const { targets, division } = useMe();
  return (
    <Card>
      <Row spread wraps>
        <AppText kind="heading" role="heading" aria-level={2}>
          {name}
        </AppText>
        {division === id && <Pill icon="lock" label="Your division" />}
      </Row>
      {MOVEMENTS.map((movement) => (
        <TargetRow
          key={movement.id}
          movement={movement}
          target={entryFor(targets, movement.id, id)}
        />
      ))}
      <Button
        compact
        kind={division ? 'quiet' : 'primary'}
        label={`Choose ${name}`}
        disabled={division !== null}
        onPress={() => onChoose(id)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ target: { gap: 1 } });

export default DivisionCard;
