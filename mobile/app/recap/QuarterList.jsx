import { countText, cycleName, divisionName, MOVEMENTS } from '@fitness-benchmark-tracker/rules';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Group from '../../components/Group';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import { useMe } from '../../data/me';
import { useQuarters } from '../../data/quarters';
import { joinFacts } from '../../utils/format';
import { useShownCount } from '../records/useShownCount';
import { goalsMetText, resultsOf, tallyOf } from './quarterResults';

const FIRST_SHOWN = 4;

const QuarterRow = ({ cycleId, quarter }) => {
  const navigation = useNavigation();
  const { scores, cycle } = useMe();
  const tally = tallyOf(resultsOf(scores, cycleId, quarter));
  const lines = [
    joinFacts(
      quarter.division && divisionName(quarter.division),
      `${tally.tested} of ${MOVEMENTS.length} tested`,
    ),
    goalsMetText(tally),
  ];
  return (
    <ListRow
      title={joinFacts(cycleName(cycleId), cycleId === cycle.id && 'so far')}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={tally.records > 0 && <Pill icon="trophy" label={countText(tally.records, 'PR')} />}
      onPress={() => navigation.navigate('Recap', { cycleId })}
    />
  );
};

// Apart from the list, so that a tab switch does not draw the rows again.
const FetchWhileFocused = () => {
  useQuarters({ fetches: useIsFocused() });
  return null;
};

/** Every quarter that holds a record, newest first. Each opens its recap. */
const QuarterList = () => {
  const { scores, cycle } = useMe();
  const { listed, quarterOf } = useQuarters({ fetches: false });
  const { count, drawn, showMore } = useShownCount(FIRST_SHOWN);
  const cycleIds = [...new Set([cycle.id, ...[...scores, ...listed].map(({ cycleId }) => cycleId)])]
    .sort()
    .reverse();

  return (
    <Group label="Quarters" count={countText(cycleIds.length, 'quarter')}>
      <FetchWhileFocused />
      {cycleIds.slice(0, drawn).map((cycleId) => (
        <QuarterRow key={cycleId} cycleId={cycleId} quarter={quarterOf(cycleId)} />
      ))}
      {cycleIds.length > count && (
        <Button kind="quiet" label="Show earlier quarters" onPress={showMore} />
      )}
    </Group>
  );
};

export default QuarterList;
