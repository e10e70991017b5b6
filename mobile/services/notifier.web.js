import { recordingNotifier } from './recordingNotifier';

// A closed browser tab can only be woken by a push service, which this app does not use.
export const notifier = {
  ...recordingNotifier(),
  permission: async () => 'unavailable',
  requestPermission: async () => 'unavailable',
};
