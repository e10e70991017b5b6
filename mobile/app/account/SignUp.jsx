import { checkFilled, checkNewPassword } from '@fitness-benchmark-tracker/rules';
import TextField from '../../components/TextField';
import { checkedBy, useField } from '../../utils/useField';
import AccountForm from './AccountForm';
import { EmailField, PasswordField, useEmail } from './fields';

const SignUp = ({ navigation, route }) => {
  const email = useEmail(route);
  const password = useField('', checkedBy(checkNewPassword));
  const phone = useField(
    '',
    checkedBy((text) => checkFilled(text, 'your mobile number')),
  );
  const signIn = {
    label: 'Sign in',
    onPress: () => navigation.replace('SignIn', { email: email.text }),
  };

  return (
    <AccountForm
      title="Sign up"
      summary="Your scores are never shared outside your gym."
      path="auth/signup"
      fields={[email, password, phone]}
      body={{ email: email.text, password: password.text, phone: phone.text }}
      nextSteps={{ email_in_use: [signIn], phone_in_use: [signIn] }}
    >
      {(submit, problems) => (
        <>
          <EmailField autoFocus {...email.input} />
          <PasswordField isNew {...password.input} />
          <TextField
            label="Mobile number"
            hint="Used only to text you sign-in codes"
            inputMode="tel"
            autoComplete="tel"
            maxLength={40}
            onSubmitEditing={submit}
            {...phone.input}
            problem={phone.input.problem ?? problems.phone}
          />
        </>
      )}
    </AccountForm>
  );
};

export default SignUp;
