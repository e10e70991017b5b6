import { useState } from 'react';

/**
 * One field. It follows `savedText` until it is typed in, and again after `reset()`.
 * `read(text, isTyped)` gives `{ value }` or `{ problem }`; the problem shows from the first
 * `check()` until the text changes. Spread `input` on the field.
 */
export const useField = (savedText, read) => {
  const [typed, setTyped] = useState(null);
  const [checks, setChecks] = useState(0);
  const text = typed ?? savedText;
  const { value, problem } = read(text, typed !== null);

  const onChangeText = (newText) => {
    setTyped(newText);
    setChecks(0);
  };

  return {
    text,
    value,
    isChanged: text !== savedText,
    setText: onChangeText,
    reset: () => onChangeText(null),
    input: { value: text, onChangeText, problem: checks > 0 ? problem : undefined, checks },
    check: () => {
      setChecks(checks + 1);
      return !problem;
    },
  };
};

/** Checks every field, not just up to the first fault, so that all problems show at once. */
export const allValid = (...fields) => fields.map((field) => field.check()).every(Boolean);

/** Turns one of the rules' `check…` functions into a field's `read`. */
export const checkedBy = (check) => (text) => ({ value: text, problem: check(text)?.reason });
