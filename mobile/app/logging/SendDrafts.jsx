import { countText, movementById } from '@fitness-benchmark-tracker/rules';
import { useRef } from 'react';
import Button from '../../components/Button';
import { useDraftStore } from '../../data/drafts';
import { useMe } from '../../data/me';
import { draftKey } from '../../data/scoreDrafts';
import { conflictOf, useLogScore } from '../../data/scores';
import { haptics } from '../../services/haptics';
import { sound } from '../../services/sound';
import ReplaceDialog from './ReplaceDialog';
import SendNotice from './SendNotice';

const requestFor = ({ cycleId, movementId, figures }) => ({ cycleId, movementId, ...figures });

/** One tap sends the drafts in turn. It stops at a failure, and waits at a replace question. */
const SendDrafts = ({ drafts, kind }) => {
  const { scores } = useMe();
  const store = useDraftStore();
  const waiting = useRef([]);
  const hasCheered = useRef(false);
  const write = useLogScore({
    onSaved: ({ newRecord }) => {
      if (!newRecord || hasCheered.current) return haptics.commit();
      hasCheered.current = true;
      sound.play('record');
      return haptics.celebrate();
    },
  });
  const requests = drafts.filter(({ figures }) => figures).map(requestFor);
  const conflict = conflictOf(write);
  const movement = conflict && movementById(conflict.request.movementId);

  const send = async ([request, ...rest]) => {
    if (!request) return;
    waiting.current = rest;
    const { status } = await write.run(request);
    if (status === 'saved') send(rest);
  };
  const sendAll = () => {
    if (write.busy) return;
    hasCheered.current = false;
    send(requests);
  };
  const keepOld = () => {
    store.remove(draftKey(conflict.request));
    write.reset();
    send(waiting.current);
  };

  if (requests.length === 0) return null;
  const label = write.canRetry
    ? 'Try again'
    : `Send ${countText(requests.length, 'unsaved score')}`;
  return (
    <>
      <SendNotice write={write} kept="What is not saved stays on this phone." />
      <Button
        kind={kind}
        icon="cloud-upload-outline"
        label={write.busy ? 'Sending…' : label}
        onPress={sendAll}
      />
      {conflict && (
        <ReplaceDialog
          movement={movement}
          conflict={conflict}
          scores={scores}
          title={`Replace your ${movement.name.toLowerCase()} score?`}
          onReplace={() => send([{ ...conflict.request, replace: true }, ...waiting.current])}
          onCancel={keepOld}
          onDismiss={write.reset}
        />
      )}
    </>
  );
};

export default SendDrafts;
