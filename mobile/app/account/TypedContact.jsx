import { checkEmail, checkFilled } from '@fitness-benchmark-tracker/rules';
import { createContext, use, useState } from 'react';
import { checkedBy, useField } from '../../utils/useField';

const TypedContext = createContext(null);

/** Holds the email and number across the signed-out forms, so each is typed once. Not passwords. */
export const TypedContact = ({ children }) => {
  const state = useState({ email: '', phone: '' });
  return <TypedContext value={state}>{children}</TypedContext>;
};

const useSharedField = (name, check) => {
  const [typed, setTyped] = use(TypedContext);
  const field = useField(typed[name], checkedBy(check));
  const onChangeText = (text) => {
    setTyped((last) => ({ ...last, [name]: text }));
    field.reset();
  };
  return { ...field, input: { ...field.input, onChangeText } };
};

export const useEmail = () => useSharedField('email', checkEmail);

export const usePhone = () =>
  useSharedField('phone', (text) => checkFilled(text, 'your mobile number'));
