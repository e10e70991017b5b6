import { useVerifyCode } from '../../data/account';
import AccountForm from './AccountForm';
import { EmailField, inputOf, PasswordField, PhoneField, useNewPassword } from './fields';
import { useEmail, usePhone } from './TypedContact';

const SignUp = ({ navigation }) => {
  const email = useEmail();
  const password = useNewPassword();
  const phone = usePhone();
  const verify = useVerifyCode();

  return (
    <AccountForm
      title="Sign up"
      summary="Your scores are never shared outside your gym."
      flow="signup"
      fields={[email, password, phone]}
      body={{ email: email.text, password: password.text, phone: phone.text }}
      verify={verify}
      nextSteps={{
        email_in_use: [{ label: 'Sign in', onPress: () => navigation.replace('SignIn') }],
        // That account has some other email, so the way in is by its number.
        phone_in_use: [
          {
            label: 'Sign in',
            onPress: () => navigation.replace('SignIn', { byPhone: true }),
          },
          { label: 'Get help', onPress: () => navigation.navigate('About') },
        ],
      }}
    >
      {(submit, problems) => (
        <>
          <EmailField autoFocus {...email.input} />
          <PasswordField isNew {...password.input} />
          <PhoneField
            hint="Your sign-in codes are texted to it"
            onSubmitEditing={submit}
            {...inputOf(phone, problems.phone)}
          />
        </>
      )}
    </AccountForm>
  );
};

export default SignUp;
