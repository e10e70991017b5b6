import { RefusalError } from '@fitness-benchmark-tracker/rules';
import { isOutOfReach, isUnconfirmed } from './api';
import { backOffMs, nextWakeUp } from './wakeUps';

// A request that timed out may still be on its way, so the server's first "no" is not final.
const LOOKS_AFTER_TIMEOUT = 4;

/** Asks until the server answers, reporting each verdict. It outlives the screen that wrote. */
const askWhatHappened = async ({ findOut, save, isOver }, error, report) => {
  let looksLeft = error.code === 'timeout' ? LOOKS_AFTER_TIMEOUT : 1;
  for (let tries = 0; !isOver(); tries += 1) {
    try {
      const answer = await findOut();
      if (answer) return report(save(answer));
      // The server's own failure says more than that nothing arrived.
      const isServers = !['no_network', 'timeout'].includes(error.code);
      report({
        status: 'refused',
        error: isServers ? error : new RefusalError({ code: 'not_received' }),
        canRetry: true,
      });
      looksLeft -= 1;
      if (looksLeft === 0) return undefined;
    } catch (failure) {
      if (!isOutOfReach(failure)) return undefined;
    }
    await nextWakeUp(backOffMs(tries));
  }
  return undefined;
};

/**
 * Carries out one write. `report` gets its outcome, which is `{ status: 'saved', answer }`,
 * `{ status: 'refused', error }` or `{ status: 'unconfirmed', error }`, and gets another when an
 * unconfirmed one is settled. Resolves with the first.
 */
export const carryOut = async ({ send, keep, findOut, isOver }, report) => {
  const save = (answer) => {
    keep(answer);
    return { status: 'saved', answer };
  };
  const outcome = await send().then(save, (error) => ({
    status: isUnconfirmed(error) ? 'unconfirmed' : 'refused',
    error,
    canRetry: isOutOfReach(error),
  }));
  const isChecking = outcome.status === 'unconfirmed' && Boolean(findOut);
  report({ ...outcome, isChecking });
  if (isChecking) askWhatHappened({ findOut, save, isOver }, outcome.error, report);
  return outcome;
};
