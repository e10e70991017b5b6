import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import AppText from './AppText';

/** The line under a field: its problem if it has one, else its hint. */
const FieldNote = ({ hint, problem }) => {
  useEffect(() => {
    if (problem) AccessibilityInfo.announceForAccessibility(problem);
  }, [problem]);

  if (!problem && !hint) return null;
  return (
    // The key makes a problem a new element, which is what a browser's screen reader listens for.
    <AppText
      key={problem}
      kind="note"
      tone={problem ? 'danger' : 'secondary'}
      role={problem ? 'alert' : undefined}
    >
      {problem ?? hint}
    </AppText>
  );
};

export default FieldNote;
