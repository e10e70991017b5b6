import { checkFilled } from '@fitness-benchmark-tracker/rules';
import Button from '../../components/Button';
import { checkedBy, useField } from '../../utils/useField';
import AccountForm from './AccountForm';
import { EmailField, PasswordField, useEmail } from './fields';

const SignIn = ({ navigation, route }) => {
  const email = useEmail(route);
  const password = useField(
    '',
    checkedBy((text) => checkFilled(text, 'your password')),
  );
  const reset = () => navigation.navigate('ResetPassword', { email: email.text });

  return (
    <AccountForm
      title="Sign in"
      summary="Your password first, then a code by text."
      path="auth/signin"
      fields={[email, password]}
      body={{ email: email.text, password: password.text }}
      nextSteps={{
        wrong_password: [{ label: 'Reset password', onPress: reset }],
        unknown_email: [
          { label: 'Sign up', onPress: () => navigation.replace('SignUp', { email: email.text }) },
        ],
      }}
    >
      {(submit) => (
        <>
          <EmailField autoFocus {...email.input} />
          <PasswordField onSubmitEditing={submit} {...password.input} />
          <Button kind="link" compact label="Forgot your password?" onPress={reset} />
        </>
      )}
    </AccountForm>
  );
};

export default SignIn;
