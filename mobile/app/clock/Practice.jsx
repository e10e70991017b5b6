import { MOVEMENTS } from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import DetailScreen from '../../components/DetailScreen';
import Group from '../../components/Group';
import ListRow from '../../components/ListRow';
import { MOVEMENT_ICONS } from '../../constants/icons';
import { useMe } from '../../data/me';
import { useMarks } from '../logging/useMarks';
import { paceText } from './paceText';
import Clock from './Clock';

const useAim = (movement) => useMarks(movement, useMe().cycle.id).aim;

const PracticeRow = ({ movement, onStart }) => {
  const aim = useAim(movement);
  return (
    <ListRow
      icon={MOVEMENT_ICONS[movement.id]}
      title={`Start ${movement.name.toLowerCase()}`}
      subtitle={aim ? paceText(movement, aim) : 'One minute, all out'}
      onPress={onStart}
    />
  );
};

const PracticeClock = ({ movement, onStop }) => (
  <Clock
    eyebrow="Practice"
    movement={movement}
    aim={useAim(movement)}
    onEnd={onStop}
    onCancel={onStop}
  />
);

/** The test's clock on any day. Nothing is stored. */
const Practice = () => {
  const [movement, setMovement] = useState(null);
  if (movement) return <PracticeClock movement={movement} onStop={() => setMovement(null)} />;
  return (
    <DetailScreen
      eyebrow="One-minute clock"
      title="Practice"
      summary="Ten seconds to get ready, then sixty to work. Nothing is saved."
    >
      <Group>
        {MOVEMENTS.map((each) => (
          <PracticeRow key={each.id} movement={each} onStart={() => setMovement(each)} />
        ))}
      </Group>
    </DetailScreen>
  );
};

export default Practice;
