const CALLS_KEPT = 50;

/**
 * The Notifier's methods. Each call is recorded, then handed to the device's method of the
 * same name, if it has one.
 */
export const recordingNotifier = (device = {}) => {
  const calls = [];
  let previous = Promise.resolve();

  const recorded =
    (method) =>
    (...args) => {
      calls.push({ method, args });
      if (calls.length > CALLS_KEPT) calls.shift();
      // One at a time, or a slow "on" could land after the "off" that followed it.
      const result = previous.then(() => device[method]?.(...args));
      previous = result.catch(() => {});
      return result;
    };

  return {
    calls,
    scheduleHabitReminder: recorded('scheduleHabitReminder'),
    setBenchmarkAlerts: recorded('setBenchmarkAlerts'),
    scheduleClockEnd: recorded('scheduleClockEnd'),
    cancelClockEnd: recorded('cancelClockEnd'),
    cancelAll: recorded('cancelAll'),
  };
};
