import { countText } from '@fitness-benchmark-tracker/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import BusyOverlay from '../../components/BusyOverlay';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import Group from '../../components/Group';
import ListRow from '../../components/ListRow';
import WriteNotice from '../../components/WriteNotice';
import { useDeleteAccount, useSignOut } from '../../data/account';
import { useDraftCount } from '../../data/drafts';
import { useOutboxState } from '../../data/outbox';

const ROWS = [
  { screen: 'ChangeEmail', icon: 'email-outline', title: 'Change email' },
  { screen: 'ChangePassword', icon: 'key-outline', title: 'Change password' },
  { screen: 'About', icon: 'shield-account-outline', title: 'Privacy and support' },
];

const SignOutButton = () => {
  const signOut = useSignOut();
  const { items, refused } = useOutboxState();
  const changes = items.length + refused.length;
  const drafts = useDraftCount();
  const [isAsking, setAsking] = useState(false);
  const unsent = [
    changes > 0 && countText(changes, 'change'),
    drafts > 0 && countText(drafts, 'draft score'),
  ].filter(Boolean);
  const fates = [
    changes > 0 && 'Unsent changes stay on this phone, and go when you next sign in here.',
    drafts > 0 && 'Drafts stay on this phone, and count only once you sign in here and save them.',
  ].filter(Boolean);

  return (
    <>
      <Button
        kind="quiet"
        label="Sign out"
        onPress={unsent.length > 0 ? () => setAsking(true) : signOut}
      />
      {isAsking && (
        <ConfirmDialog
          icon="cloud-upload-outline"
          title={unsent.length > 0 ? `${unsent.join(' and ')} not sent yet` : 'Everything is sent'}
          message={fates.join(' ')}
          confirmLabel="Sign out"
          onConfirm={signOut}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
};

const DeleteButton = () => {
  const deletion = useDeleteAccount();
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <WriteNotice write={deletion} title="Nothing was deleted" />
      <Button kind="link" tone="danger" label="Delete account" onPress={() => setAsking(true)} />
      {deletion.busy && <BusyOverlay />}
      {isAsking && (
        <ConfirmDialog
          destructive
          icon="trash-can-outline"
          title="Delete your account?"
          message="Every score, goal, habit and session goes for good, from the server and from this phone."
          confirmLabel="Delete"
          onConfirm={() => {
            setAsking(false);
            deletion.run();
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
};

/** Profile's last group. `children` are further rows about the account. */
const AccountActions = ({ children }) => {
  const navigation = useNavigation();
  return (
    <Group label="Account">
      {children}
      {ROWS.map(({ screen, ...row }) => (
        <ListRow key={screen} {...row} onPress={() => navigation.navigate(screen)} />
      ))}
      <SignOutButton />
      <DeleteButton />
    </Group>
  );
};

export default AccountActions;
