import Button from '../../components/Button';
import { useVerifyCode } from '../../data/account';
import AccountForm from './AccountForm';
import { EmailField, inputOf, PasswordField, PhoneField, useCurrentPassword } from './fields';
import { useEmail, usePhone } from './TypedContact';

const SignIn = ({ navigation, route }) => {
  const byPhone = Boolean(route.params?.byPhone);
  const email = useEmail();
  const phone = usePhone();
  const password = useCurrentPassword();
  const verify = useVerifyCode();
  const reset = () => navigation.navigate('ResetPassword');

  return (
    <AccountForm
      title="Sign in"
      summary="Your password first, then a code by text."
      flow="signin"
      fields={[byPhone ? phone : email, password]}
      body={{
        ...(byPhone ? { phone: phone.text } : { email: email.text }),
        password: password.text,
      }}
      verify={verify}
      nextSteps={{
        wrong_password: [{ label: 'Reset password', onPress: reset }],
        unknown_email: [{ label: 'Sign up', onPress: () => navigation.replace('SignUp') }],
      }}
    >
      {(submit, problems) => (
        <>
          {byPhone ? (
            <PhoneField {...inputOf(phone, problems.phone)} />
          ) : (
            <EmailField autoFocus {...email.input} />
          )}
          <PasswordField onSubmitEditing={submit} {...password.input} />
          <Button kind="link" compact label="Forgot your password?" onPress={reset} />
          <Button
            kind="link"
            compact
            label={byPhone ? 'Use my email instead' : 'Use my mobile number instead'}
            onPress={() => navigation.setParams({ byPhone: !byPhone })}
          />
        </>
      )}
    </AccountForm>
  );
};

export default SignIn;
