import { cycleName } from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import Notice from '../../components/Notice';
import { useMe } from '../../data/me';

/** Says so if the cycle has turned while its screen was open. `subject` is what is saved there. */
const CycleTurnedNotice = ({ subject }) => {
  const { cycle } = useMe();
  const [openedIn] = useState(cycle.id);
  if (cycle.id <= openedIn) return null;
  return (
    <Notice
      isUrgent
      tone="warning"
      icon="calendar-arrow-right"
      title={`${cycleName(openedIn)} has ended`}
      message={`${subject} now counts for ${cycleName(cycle.id)}.`}
    />
  );
};

export default CycleTurnedNotice;
