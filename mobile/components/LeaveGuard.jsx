import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmDialog from './ConfirmDialog';

/** Asks before any way back, the system's included, throws away what was typed. */
const LeaveGuard = ({ when }) => {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(when, ({ data }) => setHeldAction(data.action));

  return (
    heldAction && (
      <ConfirmDialog
        destructive
        icon="pencil-off-outline"
        title="Leave without saving?"
        message="What you typed here is not saved."
        cancelLabel="Stay"
        confirmLabel="Leave"
        onCancel={() => setHeldAction(null)}
        onConfirm={() => navigation.dispatch(heldAction)}
      />
    )
  );
};

export default LeaveGuard;
