import { useEffect, useState } from 'react';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import { useDraftState } from '../../data/drafts';
import SendNotice from './SendNotice';

// A quick answer should never flash a notice.
const SLOW_AFTER_MS = 1000;

const useIsSlow = (isBusy) => {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    if (!isBusy) return undefined;
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [isBusy]);
  return isSlow;
};

/**
 * Save and the clock, under the thumb. Nothing blocks the screen while a save is on its way: when
 * it is slow or fails, the clock's place goes to `onward`, which is `{ label, onPress }`.
 */
const SaveFooter = ({ write, onward, onSave, onClock }) => {
  const isSlow = useIsSlow(write.busy);
  const isKept = useDraftState((state) => state.isKept);
  const kept = isKept ? 'Your number is kept on this phone.' : 'Write your number down.';
  const isStuck = isSlow || write.canRetry;
  const label = write.canRetry ? 'Try again' : 'Save score';

  return (
    <>
      {isSlow && <Notice icon="cloud-upload-outline" title="Still sending" message={kept} />}
      <SendNotice write={write} kept={kept} />
      <Row wraps>
        {isStuck ? (
          <Button kind="quiet" grows {...onward} />
        ) : (
          <Button kind="quiet" grows icon="timer-outline" label="Start clock" onPress={onClock} />
        )}
        <Button grows label={write.busy ? 'Saving…' : label} onPress={onSave} />
      </Row>
    </>
  );
};

export default SaveFooter;
