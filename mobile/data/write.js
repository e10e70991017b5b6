import { QueryClientContext } from '@tanstack/react-query';
import { use, useEffect, useRef, useState } from 'react';
import { useSignIn } from '../context/SignInContext';
import { carryOut } from '../services/writing';
import { useApi } from './api';

const IDLE = { status: 'idle' };

const isSame = (input, other) => JSON.stringify(input) === JSON.stringify(other);

const useNoTools = () => null;

/**
 * Declares one thing that the app can change, and gives its hook. `name` is its row in the table
 * of writes (`e2e/writes/`). Each step gets `tools`: `{ api, cache, signIn }` and `useTools()`.
 *
 * - `prepare(input)` adds what a retry must repeat, such as an id. It gives the `request`.
 * - `send(tools, request)` gives the answer.
 * - `keep(tools, answer, request)` writes that into the cache, whether or not the screen is open.
 * - `findOut(tools, request)` asks the server when no answer came. It gives an answer like
 *   `send`'s if the write landed, and nothing if it did not.
 * - `repeats` makes every run count. Otherwise a run joins an equal one that is on its way.
 */
export const defineWrite = (
  name,
  { prepare = (input) => input, send, keep, findOut, repeats, useTools = useNoTools },
) =>
  /**
   * `status` is idle, sending, saved, refused or unconfirmed, and is of the latest `run(input)`.
   * Runs go in order, and each resolves with its first outcome. `onSaved(answer, request)` is also
   * called when an unconfirmed write turns out to have landed.
   */
  function useWrite({ onSaved } = {}) {
    const signIn = useSignIn();
    const tools = { api: useApi(), cache: use(QueryClientContext), signIn, ...useTools() };
    const [state, setState] = useState(IDLE);
    const latest = useRef(null);
    const whenSaved = useRef(null);

    useEffect(() => {
      whenSaved.current = onSaved;
      return () => {
        whenSaved.current = null;
      };
    });

    const run = (input) => {
      const earlier = latest.current;
      const isAgain = !repeats && earlier !== null && isSame(earlier.input, input);
      if (isAgain && earlier.status === 'sending') return earlier.outcome;
      const request = isAgain && earlier.status !== 'saved' ? earlier.request : prepare(input);
      const attempt = { input, request, status: 'sending' };

      const report = (outcome) => {
        const isLatest = latest.current === attempt;
        const isFirst = attempt.status === 'sending';
        attempt.status = outcome.status;
        if (isLatest) setState({ ...outcome, input });
        if (outcome.status === 'saved' && (isLatest || isFirst)) {
          whenSaved.current?.(outcome.answer, request);
        }
      };
      const steps = {
        send: async () => send(tools, request),
        keep: (answer) => keep?.(tools, answer, request),
        findOut: findOut && (() => findOut(tools, request)),
        isOver: signIn.hasEnded,
      };
      const start = () => carryOut(steps, report);

      attempt.outcome = earlier?.status === 'sending' ? earlier.outcome.then(start) : start();
      latest.current = attempt;
      setState({ status: 'sending', input });
      return attempt.outcome;
    };

    return {
      ...state,
      name,
      busy: state.status === 'sending',
      run,
      retry: () => run(state.input),
      /** Takes down what was said of the last run, such as when its form is changed. */
      reset: () => setState((last) => (last.status === 'sending' ? last : IDLE)),
    };
  };

/** The fields of `wanted` that differ from `saved`, so that a save cannot undo another's edit. */
export const changedFields = (wanted, saved) =>
  Object.fromEntries(Object.entries(wanted).filter(([name, value]) => value !== saved[name]));

/** For `findOut`: whether the record holds each of these values. */
export const hasFields = (record, wanted) =>
  Boolean(record) && Object.keys(changedFields(wanted, record)).length === 0;
