import { useEffect, useState } from 'react';
import { nowAndOnForeground } from '../../services/foreground';
import { notifier } from '../../services/notifier';

const orUnavailable = (answer) => answer.catch(() => 'unavailable');

/** `permission` is granted, denied, undetermined or unavailable, and null until it is known. */
export const useNotificationPermission = () => {
  const [permission, setPermission] = useState(null);

  useEffect(
    () => nowAndOnForeground(() => orUnavailable(notifier.permission()).then(setPermission)),
    [],
  );

  return { permission, ask: () => orUnavailable(notifier.requestPermission()).then(setPermission) };
};
