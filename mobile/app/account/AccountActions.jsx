import { countText } from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import BusyOverlay from '../../components/BusyOverlay';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import FailureNotice from '../../components/FailureNotice';
import Group from '../../components/Group';
import { useOutboxState } from '../../data/outbox';
import { useDeleteAccount, useSignOut } from '../../data/account';
import { useAction } from '../../utils/useAction';

const AccountActions = () => {
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const { items, refused } = useOutboxState();
  const unsent = items.length + refused.length;
  const [question, setQuestion] = useState(null);
  const cancel = () => setQuestion(null);
  const deletion = useAction(() => {
    cancel();
    return deleteAccount();
  });

  return (
    <Group label="Account">
      <Button
        kind="quiet"
        label="Sign out"
        onPress={unsent > 0 ? () => setQuestion('signOut') : signOut}
      />
      <FailureNotice error={deletion.error} title="Account not deleted" />
      <Button
        kind="link"
        tone="danger"
        label="Delete account"
        onPress={() => setQuestion('delete')}
      />
      {deletion.busy && <BusyOverlay />}
      {question === 'signOut' && (
        <ConfirmDialog
          icon="cloud-upload-outline"
          title={`${countText(unsent, 'change')} not sent yet`}
          message="Unsent changes stay on this phone, and go when you next sign in here."
          confirmLabel="Sign out"
          onConfirm={signOut}
          onCancel={cancel}
        />
      )}
      {question === 'delete' && (
        <ConfirmDialog
          destructive
          icon="trash-can-outline"
          title="Delete your account?"
          message="Every score, goal, habit and session goes for good, from the server and from this phone."
          confirmLabel="Delete"
          onConfirm={deletion.run}
          onCancel={cancel}
        />
      )}
    </Group>
  );
};

export default AccountActions;
