import { cycleName, daysOfCycle, fullDate, MOVEMENTS } from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import Button from '../../components/Button';
import DetailScreen from '../../components/DetailScreen';
import LeaveGuard from '../../components/LeaveGuard';
import { useMe } from '../../data/me';
import CycleTurnedNotice from '../recap/CycleTurnedNotice';
import GoalCard from './GoalCard';
import { suggestionsFor } from './suggestions';

const Goals = ({ navigation }) => {
  const me = useMe();
  // Gathered here, so that leaving asks once however many cards were typed in.
  const [unsaved, setUnsaved] = useState({});
  // Held still, so that saving a first goal does not move the cards under the member's thumb.
  const [hadSuggestions] = useState(() => suggestionsFor(me).length > 0);
  return (
    <DetailScreen
      eyebrow={cycleName(me.cycle.id)}
      title="Goals"
      summary={`Counted from your PR. Change them through ${fullDate(daysOfCycle(me.cycle).last)}.`}
    >
      <CycleTurnedNotice subject="A goal saved" />
      {hadSuggestions && (
        <Button
          kind="quiet"
          compact
          icon="lightbulb-outline"
          label="Suggest goals"
          disabled={suggestionsFor(me).length === 0}
          onPress={() => navigation.navigate('SuggestedGoals')}
        />
      )}
      {MOVEMENTS.map((movement) => (
        <GoalCard key={movement.id} movement={movement} setUnsaved={setUnsaved} />
      ))}
      <LeaveGuard when={Object.values(unsaved).includes(true)} />
    </DetailScreen>
  );
};

export default Goals;
