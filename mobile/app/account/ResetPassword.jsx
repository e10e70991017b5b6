import Button from '../../components/Button';
import { useVerifyCode } from '../../data/account';
import AccountForm from './AccountForm';
import { EmailField, PasswordField, useNewPassword } from './fields';
import { useEmail } from './TypedContact';

const ResetPassword = ({ navigation }) => {
  const email = useEmail();
  const password = useNewPassword();
  const verify = useVerifyCode();

  return (
    <AccountForm
      title="Reset password"
      summary="A code by text confirms it is you. Your other devices are signed out."
      flow="reset"
      fields={[email, password]}
      body={{ email: email.text }}
      verify={verify}
      extra={{ newPassword: password.text }}
    >
      {(submit) => (
        <>
          <EmailField hint="Not sure which? Your gym can find it by your number" {...email.input} />
          <PasswordField isNew label="New password" onSubmitEditing={submit} {...password.input} />
          <Button
            kind="link"
            compact
            label="Get help"
            onPress={() => navigation.navigate('About')}
          />
        </>
      )}
    </AccountForm>
  );
};

export default ResetPassword;
