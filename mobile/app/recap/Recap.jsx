import {
  cycleById,
  cycleName,
  daysOfCycle,
  divisionName,
  MOVEMENTS,
  shortDate,
} from '@fitness-benchmark-tracker/rules';
import Button from '../../components/Button';
import DetailScreen from '../../components/DetailScreen';
import RiseIn from '../../components/RiseIn';
import Row from '../../components/Row';
import StatTiles from '../../components/StatTiles';
import { useMe } from '../../data/me';
import { useQuarter } from '../../data/quarters';
import { joinFacts, NO_VALUE } from '../../utils/format';
import { resultsOf, summaryOf, tallyOf } from './quarterResults';
import QuarterTotals from './QuarterTotals';
import ResultCards from './ResultCards';

const tilesOf = ({ tested, records, goals, goalsMet }) => [
  { icon: 'timer-outline', label: 'Tested', value: `${tested} of ${MOVEMENTS.length}` },
  { icon: 'trophy-outline', label: records === 1 ? 'PR' : 'PRs', value: String(records) },
  {
    icon: 'flag-checkered',
    label: 'Goals met',
    value: goals > 0 ? `${goalsMet} of ${goals}` : NO_VALUE,
  },
];

/** One quarter as it went. With `opensCycle` it is the first step of the next one. */
const Recap = ({ navigation, route: { params } }) => {
  const { cycleId, opensCycle } = params;
  const me = useMe();
  const quarter = useQuarter(cycleId);
  const results = resultsOf(me.scores, cycleId, quarter);
  const tally = tallyOf(results);
  const isOver = cycleId < me.cycle.id;
  const { first, last } = daysOfCycle(cycleById(cycleId));

  const footer = opensCycle && (
    <Row wraps>
      <Button kind="quiet" grows label="Decide later" onPress={navigation.goBack} />
      <Button
        grows
        label={`Start ${cycleName(me.cycle.id)}`}
        onPress={() => navigation.replace('Division', { opensCycle })}
      />
    </Row>
  );

  return (
    <DetailScreen
      eyebrow={joinFacts(
        `${shortDate(first)} – ${shortDate(last)}`,
        quarter.division && divisionName(quarter.division),
      )}
      title={`${cycleName(cycleId)} ${isOver ? 'recap' : 'so far'}`}
      summary={
        isOver || tally.tested > 0
          ? summaryOf(me.scores, cycleId, tally)
          : 'Your scores come in benchmark week.'
      }
      footer={footer}
    >
      <RiseIn>
        <StatTiles tiles={tilesOf(tally)} />
      </RiseIn>
      <ResultCards label="Scores" results={results} />
      <RiseIn order={5}>
        <QuarterTotals cycleId={cycleId} />
      </RiseIn>
    </DetailScreen>
  );
};

export default Recap;
