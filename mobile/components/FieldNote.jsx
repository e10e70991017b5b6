import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import AppText from './AppText';
import { useReveal } from './reveal';

// Enough of the page above a problem to show which field it is about.
const FIELD_HEIGHT = 110;

/** The line under a field: its hint, or its problem, which each of the `checks` scrolls into view. */
const FieldNote = ({ hint, problem, checks }) => {
  const ref = useReveal(problem && `${checks} ${problem}`, FIELD_HEIGHT);
  useEffect(() => {
    if (problem) AccessibilityInfo.announceForAccessibility(problem);
  }, [problem]);

  if (!problem && !hint) return null;
  return (
    // The key makes a problem a new element, which is what a browser's screen reader listens for.
    <AppText
      key={problem}
      ref={ref}
      kind="note"
      tone={problem ? 'danger' : 'secondary'}
      role={problem ? 'alert' : undefined}
    >
      {problem ?? hint}
    </AppText>
  );
};

export default FieldNote;
