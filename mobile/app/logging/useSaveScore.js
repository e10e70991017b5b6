import { visibleScores } from '@fitness-benchmark-tracker/rules';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { spokenRecord } from '../records/RecordBanner';
import { useMe, useRefresh } from '../../data/me';
import { useLoadUnit } from '../../data/units';
import { useApi } from '../../data/api';
import { isUnconfirmed } from '../../services/api';
import { haptics } from '../../services/haptics';
import { useAction } from '../../utils/useAction';
import { useKeepScore } from '../../data/banners';

const bannerFor = ({ score, previousBest }, scoresBefore) => ({
  scoreId: score.id,
  movementId: score.movementId,
  value: score.value,
  loadKg: score.loadKg,
  previousBest,
  previousLoadKg:
    visibleScores(scoresBefore, score.movementId).find(({ value }) => value === previousBest)
      ?.loadKg ?? null,
});

/** Logs one movement's score in one cycle, through the replace question and any lost reply. */
export const useSaveScore = ({ movementId, cycleId, onSaved }) => {
  const api = useApi();
  const { scores } = useMe();
  const loadUnit = useLoadUnit();
  const keepScore = useKeepScore();
  const refresh = useRefresh();
  const [unconfirmed, setUnconfirmed] = useState(null);
  const [conflict, setConflict] = useState(null);

  const accept = (answer) => {
    const banner = answer.newRecord ? bannerFor(answer, scores) : null;
    keepScore(answer.score, banner);
    if (banner) {
      haptics.celebrate();
      AccessibilityInfo.announceForAccessibility(spokenRecord(banner, loadUnit));
    } else {
      haptics.commit();
    }
    onSaved(answer);
  };

  const send = useAction(async (request) => {
    setConflict(null);
    try {
      accept(await api.post('scores', request));
    } catch (error) {
      setUnconfirmed(isUnconfirmed(error) ? request : null);
      if (error.code === 'week_closed') refresh();
      if (error.code !== 'score_exists') throw error;
      keepScore(error.details.existing);
      setConflict({ request, existing: error.details.existing });
    }
  });

  return {
    busy: send.busy,
    error: send.error,
    conflict,
    // The same figures go again under the same id, and get the first answer if it did land.
    // Other figures need a new id, or they would be answered as the old ones.
    save: ({ value, loadKg }) =>
      send.run(
        unconfirmed?.value === value && unconfirmed.loadKg === loadKg
          ? unconfirmed
          : { requestId: randomUUID(), movementId, cycleId, value, loadKg },
      ),
    replace: () => send.run({ ...conflict.request, replace: true }),
    keepExisting: () => setConflict(null),
  };
};
