import { checkNewPassword } from '@fitness-benchmark-tracker/rules';
import { checkedBy, useField } from '../../utils/useField';
import AccountForm from './AccountForm';
import { EmailField, PasswordField, useEmail } from './fields';

const ResetPassword = ({ route }) => {
  const email = useEmail(route);
  const password = useField('', checkedBy(checkNewPassword));

  return (
    <AccountForm
      title="Reset password"
      summary="A code by text confirms it is you. Your other devices are signed out."
      path="auth/reset"
      fields={[email, password]}
      body={{ email: email.text }}
      extra={{ newPassword: password.text }}
    >
      {(submit) => (
        <>
          <EmailField {...email.input} />
          <PasswordField isNew label="New password" onSubmitEditing={submit} {...password.input} />
        </>
      )}
    </AccountForm>
  );
};

export default ResetPassword;
