import { useRefresh } from '../../data/me';
import { useApi } from '../../data/api';
import { isUnconfirmed } from '../../services/api';
import { haptics } from '../../services/haptics';
import { useAction } from '../../utils/useAction';
import { useKeepScore } from '../../data/banners';

/** `run(score, changes)` edits, hides or unhides. None of these earns a banner. */
export const useChangeScore = (onChanged) => {
  const api = useApi();
  const refresh = useRefresh();
  const keepScore = useKeepScore();
  return useAction(async ({ id }, changes) => {
    const { score } = await api.patch(`scores/${id}`, changes).catch((error) => {
      // It may have landed all the same, and the screens should not go on showing otherwise.
      if (isUnconfirmed(error)) refresh();
      throw error;
    });
    keepScore(score);
    haptics.commit();
    onChanged?.();
  });
};
