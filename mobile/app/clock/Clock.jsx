import { CLOCK_LENGTH_MS } from '@fitness-benchmark-tracker/rules';
import { usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import Button from '../../components/Button';
import Header from '../../components/Header';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { notifier } from '../../services/notifier';
import { sound } from '../../services/sound';
import ClockFace from './ClockFace';

// A browser that gave no wake lock throws when it is asked to release one.
const KEEP_AWAKE = { suppressDeactivateWarnings: true };

/**
 * The lead-in and the minute, full screen. Draw it in place of a screen's page: it starts when it
 * is drawn, and calls `onEnd` when time is up or `onCancel` on any way back. `aim` is a `paceAim`.
 */
const Clock = ({ movement, eyebrow = 'One-minute test', aim, onEnd, onCancel }) => {
  const [startedAt, setStartedAt] = useState(Date.now);
  useKeepAwake(undefined, KEEP_AWAKE);
  usePreventRemove(true, () => onCancel());

  // A locked phone plays no sound of the app's, so the system is asked to mark the end.
  useEffect(() => {
    sound.prepare();
    notifier.scheduleClockEnd(startedAt + CLOCK_LENGTH_MS).catch(() => {});
    return () => void notifier.cancelClockEnd().catch(() => {});
  }, [startedAt]);

  const footer = (
    <Row wraps>
      <Button kind="quiet" grows icon="close" label="Cancel" onPress={onCancel} />
      <Button
        kind="quiet"
        grows
        icon="restart"
        label="Restart"
        onPress={() => setStartedAt(Date.now())}
      />
    </Row>
  );

  return (
    <Screen header={<Header eyebrow={eyebrow} title={movement.name} />} footer={footer}>
      <ClockFace key={startedAt} {...{ startedAt, movement, aim, onEnd }} />
    </Screen>
  );
};

export default Clock;
