import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useDraftState, useDraftStore } from './drafts';
import { useMe } from './me';
import { draftKey, isOnServer, scoreDraftsIn } from './scoreDrafts';
import { keepLogged } from './scores';
import { answerIn, sentKeysIn } from './sentScores';

/**
 * Squares the drafts with the member's scores whenever those arrive, at no request of its own. A
 * save whose reply was lost before this launch gets its banner here.
 */
export const ScoreRecovery = () => {
  const cache = useQueryClient();
  const drafts = useDraftStore();
  const isLoaded = useDraftState((state) => state.isLoaded);
  const { scores } = useMe();
  // A save of this launch finds out for itself, so that its form can move on.
  const sentEarlier = useRef(null);

  useEffect(() => {
    if (!isLoaded) return;
    const { entries } = drafts.snapshot();
    sentEarlier.current ??= sentKeysIn(entries);
    for (const key of sentEarlier.current) {
      const answer = drafts.get(key) && answerIn(scores, drafts.get(key));
      if (answer) keepLogged({ cache, drafts }, answer);
    }
    const saved = scoreDraftsIn(entries).filter((draft) => isOnServer(draft, scores));
    drafts.remove(...saved.map(draftKey));
  }, [cache, drafts, isLoaded, scores]);

  return null;
};
