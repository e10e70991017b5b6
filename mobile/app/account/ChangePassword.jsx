import ChangeForm from './ChangeForm';
import { PasswordField, useNewPassword } from './fields';

const ChangePassword = () => {
  const password = useNewPassword();

  return (
    <ChangeForm
      title="Change password"
      summary="A code by text confirms it is you. Your other devices are signed out."
      name="newPassword"
      field={password}
      saved="Your password is changed, and your other devices are signed out."
    >
      {() => <PasswordField autoFocus isNew label="New password" {...password.input} />}
    </ChangeForm>
  );
};

export default ChangePassword;
