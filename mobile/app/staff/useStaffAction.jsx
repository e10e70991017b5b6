import { useState } from 'react';
import FailureNotice from '../../components/FailureNotice';
import Notice from '../../components/Notice';
import { useRefresh } from '../../data/me';
import { haptics } from '../../services/haptics';
import { useAction } from '../../utils/useAction';

/** A staff write. `job` returns the line that confirms it, and `outcome` draws that or the refusal. */
export const useStaffAction = (job) => {
  const refresh = useRefresh();
  const [confirmation, setConfirmation] = useState(null);
  const { run, busy, error } = useAction(async (...args) => {
    setConfirmation(null);
    const message = await job(...args);
    await refresh();
    haptics.commit();
    setConfirmation(message);
  });

  const outcome = error ? (
    <FailureNotice error={error} />
  ) : (
    confirmation && <Notice tone="success" message={confirmation} />
  );
  return { run, busy, outcome };
};
