import { checkCode, CODE_LENGTH } from '@fitness-benchmark-tracker/rules';
import { usePreventRemove } from '@react-navigation/native';
import Button from '../../components/Button';
import DetailScreen from '../../components/DetailScreen';
import TextField from '../../components/TextField';
import { checkedBy, useField } from '../../utils/useField';
import AccountNotice from './AccountNotice';

/** The last step of each account form. `request` and `verify` are the form's two writes. */
const CodeEntry = ({
  eyebrow,
  sentTo,
  isResent,
  request,
  verify,
  nextSteps,
  onCode,
  onResend,
  onBack,
}) => {
  const code = useField('', checkedBy(checkCode));
  // The system's Back returns to the form too, with all that was typed there.
  usePreventRemove(true, onBack);

  const submit = () => code.check() && onCode(code.value);
  const resend = () => {
    code.reset();
    onResend();
  };
  const isCorrected = verify.status === 'refused' && verify.input.code !== code.value;

  return (
    <DetailScreen
      eyebrow={eyebrow}
      title="Enter your code"
      summary={
        sentTo
          ? `We texted ${CODE_LENGTH} digits to ${sentTo}.`
          : 'This account gets no text. Use the code that came with its password.'
      }
      busy={request.busy || verify.busy}
      footer={<Button label="Verify" onPress={submit} />}
      onBack={onBack}
    >
      <AccountNotice write={request} saved={isResent && 'A new code is on its way.'} />
      {!isCorrected && <AccountNotice write={verify} nextSteps={nextSteps} />}
      <TextField
        autoFocus
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={20}
        onSubmitEditing={submit}
        {...code.input}
      />
      {/* While the last code may have worked, starting over would be refused for that reason. */}
      {sentTo && !verify.isChecking && (
        <Button kind="link" compact label="Send a new code" onPress={resend} />
      )}
    </DetailScreen>
  );
};

export default CodeEntry;
