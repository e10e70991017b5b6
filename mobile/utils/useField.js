import { useState } from 'react';

/**
 * What is typed in one field. `read(text)` gives `{ value }` or `{ problem }`; the problem shows
 * from the first `check()` until the text changes. Spread `input` on the field.
 */
export const useField = (initialText, read) => {
  const [text, setText] = useState(initialText);
  const [isChecked, setChecked] = useState(false);
  const { value, problem } = read(text);

  const onChangeText = (typed) => {
    setText(typed);
    setChecked(false);
  };

  return {
    text,
    value,
    isChanged: text !== initialText,
    setText: onChangeText,
    input: { value: text, onChangeText, problem: isChecked ? problem : undefined },
    check: () => {
      setChecked(true);
      return !problem;
    },
  };
};

/** Checks every field, not just up to the first fault, so that all problems show at once. */
export const allValid = (...fields) => fields.map((field) => field.check()).every(Boolean);

/** Turns one of the rules' `check…` functions into a field's `read`. */
export const checkedBy = (check) => (text) => ({ value: text, problem: check(text)?.reason });
