import { checkCode, CODE_LENGTH } from '@fitness-benchmark-tracker/rules';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../components/Button';
import DetailScreen from '../../components/DetailScreen';
import Notice from '../../components/Notice';
import TextField from '../../components/TextField';
import { useSignIn } from '../../context/SignInContext';
import { useApi } from '../../data/api';
import { useAction } from '../../utils/useAction';
import { checkedBy, useField } from '../../utils/useField';
import AccountFailure from './AccountFailure';

/** The last step of a sign-up, sign-in or reset. `onResend` repeats the first step. */
const CodeEntry = ({ eyebrow, challengeId, extra, onResend, onBack }) => {
  const api = useApi();
  const { signIn } = useSignIn();
  const code = useField('', checkedBy(checkCode));
  const [wasResent, setResent] = useState(false);
  // The system's Back returns to the form too, with all that was typed there.
  usePreventRemove(true, onBack);

  const action = useAction((job) => job());
  const verify = () => {
    if (!code.check()) return;
    setResent(false);
    action.run(async () =>
      signIn(await api.post('auth/verify-code', { challengeId, code: code.value, ...extra })),
    );
  };
  const resend = () =>
    action.run(async () => {
      await onResend();
      code.setText('');
      setResent(true);
    });

  return (
    <DetailScreen
      eyebrow={eyebrow}
      title="Enter your code"
      summary={`We texted ${CODE_LENGTH} digits to your phone.`}
      busy={action.busy}
      footer={<Button label="Verify" onPress={verify} />}
      onBack={onBack}
    >
      <AccountFailure error={action.error} />
      {wasResent && !action.error && <Notice tone="success" message="A new code is on its way." />}
      <TextField
        autoFocus
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={20}
        onSubmitEditing={verify}
        {...code.input}
      />
      <Button kind="link" compact label="Send a new code" onPress={resend} />
    </DetailScreen>
  );
};

export default CodeEntry;
