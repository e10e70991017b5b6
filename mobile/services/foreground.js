import { onForeground } from './wakeUps';

/**
 * For what can change in the system's settings: runs `job` now and at each return to the app. One
 * that fails has its next try then. Gives the way to stop.
 */
export const nowAndOnForeground = (job) => {
  const attempt = () => job().catch(() => {});
  attempt();
  return onForeground(attempt);
};
