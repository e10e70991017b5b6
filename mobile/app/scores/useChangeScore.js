import { useSession } from '../../context/SessionContext';
import { haptics } from '../../services/haptics';
import { useAction } from '../../utils/useAction';
import { useKeepScore } from './useScoreCache';

/** `run(score, changes)` edits, hides or unhides. None of these earns a banner. */
export const useChangeScore = (onChanged) => {
  const { api } = useSession();
  const keepScore = useKeepScore();
  return useAction(async ({ id }, changes) => {
    const { score } = await api.patch(`scores/${id}`, changes);
    keepScore(score);
    haptics.commit();
    onChanged?.();
  });
};
