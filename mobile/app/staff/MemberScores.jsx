import { cycleName, personalRecord, scoreText } from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { useLoadUnit } from '../../data/units';
import { resultText } from '../../utils/format';

const FIRST_SHOWN = 3;
const SOURCES = { coach: 'Entered by a coach', import: 'Imported' };

/** One movement of one member: the quarter's score and goal, over their other quarters. */
const MemberScores = ({ movement, cycleId, scores, goal }) => {
  const loadUnit = useLoadUnit();
  const [isWhole, setWhole] = useState(false);
  const record = personalRecord(scores, movement.id);
  const own = scores.filter(({ movementId }) => movementId === movement.id);
  const current = own.find((score) => score.cycleId === cycleId);
  const others = own.filter((score) => score !== current).reverse();
  const textOf = (score) =>
    score.hidden ? 'Logged, hidden' : resultText(movement, score, loadUnit);
  const recordPill = (score) => score === record && <Pill icon="trophy" label="PR" />;

  return (
    <Card
      label={movement.name}
      aside={goal ? `Goal ${scoreText(movement, goal.targetValue)}` : 'No goal'}
    >
      <Row wraps>
        <AppText kind="heading" tone={current && !current.hidden ? 'text' : 'secondary'}>
          {current ? textOf(current) : 'Not logged'}
        </AppText>
        {recordPill(current)}
        {SOURCES[current?.enteredBy] && (
          <Pill tone="secondary" label={SOURCES[current.enteredBy]} />
        )}
      </Row>
      {(isWhole ? others : others.slice(0, FIRST_SHOWN)).map((score) => (
        <Row key={score.id} wraps rowGap={0}>
          <AppText kind="note" tone="secondary" style={styles.quarter}>
            {cycleName(score.cycleId)}
          </AppText>
          {recordPill(score)}
          <AppText kind="strong">{textOf(score)}</AppText>
        </Row>
      ))}
      {!isWhole && others.length > FIRST_SHOWN && (
        <Button
          compact
          kind="link"
          label="Show every quarter"
          aria-label={`Show every quarter: ${movement.name}`}
          onPress={() => setWhole(true)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ quarter: { flexGrow: 1 } });

export default MemberScores;
