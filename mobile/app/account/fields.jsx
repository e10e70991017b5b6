import {
  checkFilled,
  checkNewPassword,
  EMAIL_LENGTH,
  PASSWORD_LENGTH,
} from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import IconButton from '../../components/IconButton';
import TextField from '../../components/TextField';
import { checkedBy, useField } from '../../utils/useField';

export const useCurrentPassword = () =>
  useField(
    '',
    checkedBy((text) => checkFilled(text, 'your password')),
  );

export const useNewPassword = () => useField('', checkedBy(checkNewPassword));

/** Props for a field that the server can also find fault with. */
export const inputOf = ({ input }, serversProblem) => ({
  ...input,
  problem: input.problem ?? serversProblem,
});

export const PhoneField = (props) => (
  <TextField label="Mobile number" inputMode="tel" autoComplete="tel" maxLength={40} {...props} />
);

export const EmailField = (props) => (
  <TextField
    label="Email"
    inputMode="email"
    autoComplete="email"
    textContentType="username"
    maxLength={EMAIL_LENGTH}
    {...props}
  />
);

export const PasswordField = ({ isNew, ...props }) => {
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      label="Password"
      hint={isNew ? `At least ${PASSWORD_LENGTH.min} characters` : undefined}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      after={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          tone="secondary"
          label={isShown ? 'Hide what I type' : 'Show what I type'}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
};
