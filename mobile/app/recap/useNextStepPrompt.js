import { isStaff } from '@fitness-benchmark-tracker/rules';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { usePreferences } from '../../context/PreferencesContext';
import { useMe } from '../../data/me';
import { useLastQuarterId } from '../../data/quarters';

// Staff are not asked for a division, since many never test.
const nextStep = ({ user, division }) => {
  if (isStaff(user)) return null;
  if (user.membershipStatus === 'none') return 'Facility';
  return user.membershipStatus === 'verified' && !division ? 'Division' : null;
};

/**
 * Opens the step that the member still owes, once for each launch and cycle. A cycle's first
 * prompt for a division starts with the last quarter's recap.
 */
export const useNextStepPrompt = () => {
  const navigation = useNavigation();
  const me = useMe();
  const { recappedId, prefer } = usePreferences();
  const lastQuarterId = useLastQuarterId();
  const screen = nextStep(me);
  const prompt = screen && `${screen} ${me.cycle.id}`;
  const lastPrompt = useRef(null);

  useFocusEffect(
    useCallback(() => {
      if (!prompt || prompt === lastPrompt.current) return;
      lastPrompt.current = prompt;
      if (screen !== 'Division') {
        navigation.navigate(screen);
      } else if (lastQuarterId && lastQuarterId !== recappedId) {
        prefer({ recappedId: lastQuarterId });
        navigation.navigate('Recap', { cycleId: lastQuarterId, opensCycle: true });
      } else {
        navigation.navigate(screen, { opensCycle: true });
      }
    }, [navigation, prompt, screen, lastQuarterId, recappedId, prefer]),
  );
};
