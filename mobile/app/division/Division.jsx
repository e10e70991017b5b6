import { cycleName, divisionName, DIVISIONS, fullDate } from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import DetailScreen from '../../components/DetailScreen';
import RiseIn from '../../components/RiseIn';
import WriteNotice from '../../components/WriteNotice';
import { useMe } from '../../data/me';
import { useLockDivision } from '../../data/quarters';
import { haptics } from '../../services/haptics';
import { suggestionsFor } from '../goals/suggestions';
import UnitSwitch from '../logging/UnitSwitch';
import CycleTurnedNotice from '../recap/CycleTurnedNotice';
import DivisionCard from './DivisionCard';

const Division = ({ navigation, route }) => {
  const me = useMe();
  const { cycle, division } = me;
  const [choice, setChoice] = useState(null);
  const lockEnd = fullDate(cycle.endDate);

  // With no score yet, suggested goals would only repeat the targets that were just chosen.
  const leadsToGoals =
    route.params?.opensCycle && me.scores.length > 0 && suggestionsFor(me).length > 0;
  const lock = useLockDivision({
    onSaved: () => {
      haptics.commit();
      if (leadsToGoals) navigation.replace('SuggestedGoals', route.params);
      else navigation.goBack();
    },
  });
  const confirm = () => {
    setChoice(null);
    lock.run(choice);
  };

  const footer = (
    <>
      <WriteNotice write={lock} title="Division not locked" />
      <Button kind="quiet" label={division ? 'Done' : 'Decide later'} onPress={navigation.goBack} />
    </>
  );

  return (
    <DetailScreen
      eyebrow={cycleName(cycle.id)}
      title={division ? 'Your division' : 'Pick a division'}
      summary={
        division
          ? `Locked until ${lockEnd}. You choose again then.`
          : 'It sets the targets that your rings fill toward. No one is ranked.'
      }
      busy={lock.busy}
      footer={footer}
    >
      <CycleTurnedNotice subject="A division chosen" />
      <UnitSwitch />
      {DIVISIONS.map((each, order) => (
        <RiseIn key={each.id} order={order}>
          <DivisionCard
            {...each}
            onChoose={(id) => setChoice({ cycleId: cycle.id, division: id })}
          />
        </RiseIn>
      ))}
      {/* A question about a cycle that has just ended is taken down. */}
      {choice?.cycleId === cycle.id && (
        <ConfirmDialog
          icon="lock-outline"
          title={`Lock in ${divisionName(choice.division)}?`}
          message={`Your choice is locked until this cycle ends on ${lockEnd}.`}
          confirmLabel="Confirm"
          onConfirm={confirm}
          onCancel={() => setChoice(null)}
        />
      )}
    </DetailScreen>
  );
};

export default Division;
