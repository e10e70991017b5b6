import { useState } from 'react';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import Pill from '../../components/Pill';

/** Marks what a facility has set in place of the network's. */
export const OwnPill = () => <Pill icon="pencil-outline" label="Your facility’s" />;

/** For a card's `aside`. */
export const ownerMark = (isOwn) => (isOwn ? <OwnPill /> : 'The network’s');

/** Asks, with `message` on what will come back, before it calls `onReset`. */
export const ResetButton = ({ what, message, onReset }) => {
  const [isAsking, setAsking] = useState(false);
  const confirm = () => {
    setAsking(false);
    onReset();
  };
  return (
    <>
      <Button
        kind="quiet"
        compact
        icon="restore"
        label={`Use the network’s ${what}`}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          icon="restore"
          title={`Use the network’s ${what}?`}
          message={message}
          confirmLabel="Reset"
          onCancel={() => setAsking(false)}
          onConfirm={confirm}
        />
      )}
    </>
  );
};
