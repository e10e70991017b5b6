import { checkEmail, EMAIL_LENGTH, PASSWORD_LENGTH } from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import IconButton from '../../components/IconButton';
import TextField from '../../components/TextField';
import { checkedBy, useField } from '../../utils/useField';

/** Starts with the email from the screen before, so it is typed once. */
export const useEmail = (route) => useField(route.params?.email ?? '', checkedBy(checkEmail));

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
