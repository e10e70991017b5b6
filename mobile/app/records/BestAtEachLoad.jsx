import { bestAtEachLoad, cycleName, scoreText } from '@fitness-benchmark-tracker/rules';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import { space } from '../../constants/theme';
import { useLoadUnit } from '../../data/units';
import { loadOf, resultText } from '../../utils/format';
import { useShownCount } from './useShownCount';

const FIRST_SHOWN = 3;

const BestAtEachLoad = ({ movement, scores }) => {
  const loadUnit = useLoadUnit();
  const { count, showMore } = useShownCount(FIRST_SHOWN);
  const bests = bestAtEachLoad(scores, movement.id);
  if (bests.length === 0) return null;

  return (
    <Card label="Best at each load">
      {bests.slice(0, count).map((score) => (
        <Row
          key={score.id}
          wraps
          gap={space.m}
          rowGap={0}
          accessible
          role="group"
          aria-label={`Best: ${resultText(movement, score, loadUnit)}, ${cycleName(score.cycleId)}`}
        >
          <AppText kind="headline" style={styles.load}>
            {loadOf(score, loadUnit)}
          </AppText>
          <AppText kind="note" tone="secondary">
            {cycleName(score.cycleId)}
          </AppText>
          <AppText kind="figure">{scoreText(movement, score.value)}</AppText>
        </Row>
      ))}
      {bests.length > count && (
        <Button kind="link" compact label="Show lighter loads" onPress={showMore} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ load: { flexGrow: 1 } });

export default BestAtEachLoad;
