import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import Button from '../../components/Button';
import DetailScreen from '../../components/DetailScreen';
import { useRequestCode } from '../../data/account';
import { hasFields } from '../../data/write';
import { allValid } from '../../utils/useField';
import AccountNotice from './AccountNotice';
import CodeEntry from './CodeEntry';

/**
 * A form that starts `flow` with `body`, then asks for the texted code and gives it to the write
 * `verify`, along with `extra`. `children(submit, problems)` draws the fields; `problems` holds
 * the server's, by field name.
 */
const AccountForm = ({
  title,
  summary,
  flow,
  fields,
  body,
  verify,
  extra,
  nextSteps,
  children,
}) => {
  const [challengeId] = useState(() => randomUUID());
  const [sent, setSent] = useState(null);
  const request = useRequestCode({
    onSaved: ({ sentTo }) => setSent((earlier) => ({ sentTo, isResent: earlier !== null })),
  });
  const requestCode = () => {
    verify.reset();
    request.run({ flow, challengeId, ...body });
  };
  const submit = () => allValid(...fields) && requestCode();

  if (sent) {
    return (
      <CodeEntry
        eyebrow={title}
        {...sent}
        request={request}
        verify={verify}
        nextSteps={nextSteps}
        onCode={(code) => {
          request.reset();
          verify.run({ challengeId, code, ...extra });
        }}
        onResend={requestCode}
        onBack={() => setSent(null)}
      />
    );
  }

  // A refusal is of what was sent, so it goes as soon as that is corrected.
  const error = hasFields(request.input, body) ? request.error : undefined;
  const faultyField = error?.details?.field;
  return (
    <DetailScreen
      title={title}
      summary={summary}
      busy={request.busy}
      footer={<Button label="Text me a code" onPress={submit} />}
    >
      {error && !faultyField && <AccountNotice write={request} nextSteps={nextSteps} />}
      {children(submit, faultyField ? { [faultyField]: error.message } : {})}
    </DetailScreen>
  );
};

export default AccountForm;
