import { countText, cycleName } from '@fitness-benchmark-tracker/rules';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import DetailScreen from '../../components/DetailScreen';
import { useMe } from '../../data/me';
import { useQuarter } from '../../data/quarters';
import { joinFacts } from '../../utils/format';
import OutcomeNotice from '../records/OutcomeNotice';
import { goalsMetText, resultsOf, summaryOf, tallyOf } from './quarterResults';
import ResultCards from './ResultCards';

/** The week against the quarter before. `answer` is the save that has just completed it, if any. */
const WeekResults = ({ cycleId, answer }) => {
  const navigation = useNavigation();
  const { scores } = useMe();
  const results = resultsOf(scores, cycleId, useQuarter(cycleId));
  const tally = tallyOf(results);

  return (
    <DetailScreen
      eyebrow={`${cycleName(cycleId)} · all four logged`}
      title="Your week"
      summary={summaryOf(scores, cycleId, tally)}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      {answer && <OutcomeNotice answer={answer} />}
      <ResultCards
        label="Scores"
        count={joinFacts(tally.records > 0 && countText(tally.records, 'PR'), goalsMetText(tally))}
        results={results}
      />
    </DetailScreen>
  );
};

export default WeekResults;
