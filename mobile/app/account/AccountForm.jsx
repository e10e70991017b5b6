import { useState } from 'react';
import Button from '../../components/Button';
import DetailScreen from '../../components/DetailScreen';
import { useApi } from '../../data/api';
import { useAction } from '../../utils/useAction';
import { allValid } from '../../utils/useField';
import AccountFailure from './AccountFailure';
import CodeEntry from './CodeEntry';

/**
 * A form that posts `body` to `path`, then asks for the texted code. `extra` goes with the code.
 * `children(submit, problems)` draws the fields; `problems` holds the server's, by field name.
 */
const AccountForm = ({ title, summary, path, fields, body, extra, nextSteps, children }) => {
  const api = useApi();
  const [challengeId, setChallengeId] = useState(null);
  const requestCode = async () => setChallengeId((await api.post(path, body)).challengeId);
  const send = useAction(requestCode);
  const submit = () => allValid(...fields) && send.run();
  const faultyField = send.error?.details?.field;

  if (challengeId) {
    return (
      <CodeEntry
        eyebrow={title}
        challengeId={challengeId}
        extra={extra}
        onResend={requestCode}
        onBack={() => setChallengeId(null)}
      />
    );
  }
  return (
    <DetailScreen
      title={title}
      summary={summary}
      busy={send.busy}
      footer={<Button label="Text me a code" onPress={submit} />}
    >
      <AccountFailure error={faultyField ? null : send.error} nextSteps={nextSteps} />
      {children(submit, { [faultyField]: send.error?.message })}
    </DetailScreen>
  );
};

export default AccountForm;
