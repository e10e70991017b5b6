import { checkEmail } from '@fitness-benchmark-tracker/rules';
import { useMe } from '../../data/me';
import { checkedBy, useField } from '../../utils/useField';
import ChangeForm from './ChangeForm';
import { EmailField, inputOf } from './fields';

const ChangeEmail = () => {
  const { user } = useMe();
  const email = useField('', checkedBy(checkEmail));

  return (
    <ChangeForm
      title="Change email"
      summary={`It is now ${user.email}. Your password and a code by text confirm the change.`}
      name="newEmail"
      field={email}
      saved={`You now sign in with ${user.email}.`}
    >
      {(problem) => <EmailField autoFocus label="New email" {...inputOf(email, problem)} />}
    </ChangeForm>
  );
};

export default ChangeEmail;
