import { cycleName, percentOf, scoreText } from '@fitness-benchmark-tracker/rules';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Fill from '../../components/Fill';
import Group from '../../components/Group';
import Icon from '../../components/Icon';
import Pill from '../../components/Pill';
import Ring from '../../components/Ring';
import RiseIn from '../../components/RiseIn';
import Row from '../../components/Row';
import { MOVEMENT_ICONS } from '../../constants/icons';
import { space } from '../../constants/theme';
import { useLoadUnit } from '../../data/units';
import { joinFacts, loadOf, NO_VALUE, resultText } from '../../utils/format';
import ScoreMarks from '../records/ScoreMarks';

const ResultCard = ({ movement, score, target, goal, judged }) => {
  const loadUnit = useLoadUnit();
  const counts = Boolean(score) && !score.hidden;
  const percent = counts && target ? percentOf(score.value, target.targetValue) : null;
  const previous = judged?.previous;
  const lines = [
    joinFacts(
      !counts && (score ? 'Hidden' : 'Not tested'),
      percent !== null && `${percent}% of target`,
      goal !== null && `Goal ${goal}`,
    ),
    previous && `${cycleName(previous.cycleId)}: ${resultText(movement, previous, loadUnit)}`,
  ].filter(Boolean);

  return (
    <Card>
      <View>
        <Row wraps gap={space.m}>
          <Ring percent={percent} size={52}>
            <Icon name={MOVEMENT_ICONS[movement.id]} size={24} />
          </Ring>
          <Fill style={styles.words}>
            <AppText kind="headline">{movement.name}</AppText>
            {lines.length > 0 && (
              <AppText kind="note" tone="secondary">
                {lines.join('\n')}
              </AppText>
            )}
          </Fill>
          <View style={styles.value}>
            <AppText kind="figure">{counts ? scoreText(movement, score.value) : NO_VALUE}</AppText>
            {counts && score.loadKg !== null && (
              <AppText kind="label" tone="secondary">
                {loadOf(score, loadUnit)}
              </AppText>
            )}
          </View>
        </Row>
        {counts && (
          <ScoreMarks score={score} judged={judged} showsRecord={judged.setRecord} gapAbove={10}>
            {judged.meetsGoal && <Pill icon="flag-checkered" tone="success" label="Goal met" />}
          </ScoreMarks>
        )}
      </View>
    </Card>
  );
};

/** A card for each of a quarter's `results`, with its ring as that quarter left it. */
const ResultCards = ({ results, ...heading }) => (
  <Group {...heading}>
    {results.map((result, order) => (
      <RiseIn key={result.movement.id} order={order + 1}>
        <ResultCard {...result} />
      </RiseIn>
    ))}
  </Group>
);

const styles = StyleSheet.create({
  words: { minWidth: '40%' },
  value: { alignItems: 'flex-end', gap: 2, marginLeft: 'auto' },
});

export default ResultCards;
