import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import DetailScreen from '../../components/DetailScreen';
import LeaveGuard from '../../components/LeaveGuard';
import WriteNotice from '../../components/WriteNotice';
import { useVerifyChange } from '../../data/account';
import AccountForm from './AccountForm';
import { PasswordField, useCurrentPassword } from './fields';

/**
 * Changes the email or the password, with the current password and a code. `field` holds the new
 * value, `name` is what the server calls it, and `children(problem)` draws it.
 */
const ChangeForm = ({ title, summary, name, field, saved, children }) => {
  const navigation = useNavigation();
  const password = useCurrentPassword();
  const verify = useVerifyChange();

  if (verify.status === 'saved') {
    return (
      <DetailScreen title={title} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <WriteNotice write={verify} saved={saved} />
      </DetailScreen>
    );
  }
  return (
    <AccountForm
      title={title}
      summary={summary}
      flow="change"
      fields={[field, password]}
      body={{ [name]: field.text, password: password.text }}
      verify={verify}
    >
      {(submit, problems) => (
        <>
          {children(problems[name])}
          <PasswordField
            label="Current password"
            hint="Forgot it? Sign out, then reset it from Sign in"
            onSubmitEditing={submit}
            {...password.input}
          />
          <LeaveGuard when={field.isChanged || password.isChanged} />
        </>
      )}
    </AccountForm>
  );
};

export default ChangeForm;
