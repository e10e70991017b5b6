import {
  readNumber,
  SESSION_MINUTES,
  SESSION_TYPES,
  weekdayDate,
} from '@fitness-benchmark-tracker/rules';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DayPicker from '../../components/DayPicker';
import FailureNotice from '../../components/FailureNotice';
import NumberField from '../../components/NumberField';
import PickerButton from '../../components/PickerButton';
import Select from '../../components/Select';
import { useOutbox } from '../../data/outbox';
import { phoneDate, useToday } from '../../context/TodayContext';
import { haptics } from '../../services/haptics';
import { useAction } from '../../utils/useAction';
import { useField } from '../../utils/useField';

const TYPE_CHOICES = SESSION_TYPES.map((type) => ({ value: type, label: type }));

const SessionForm = () => {
  const outbox = useOutbox();
  const today = useToday();
  const [pickedDate, setPickedDate] = useState(null);
  const [isPicking, setPicking] = useState(false);
  const [type, setType] = useState(SESSION_TYPES[0]);
  const minutes = useField('45', (text) => readNumber(SESSION_MINUTES, text));

  const log = useAction(async () => {
    if (!minutes.check()) return;
    const id = randomUUID();
    const session = {
      id,
      date: pickedDate ?? phoneDate(),
      minutes: minutes.value,
      type,
      createdAt: new Date().toISOString(),
    };
    await outbox.add(() => ({ kind: 'session', id, session }));
    haptics.commit();
    AccessibilityInfo.announceForAccessibility('Session logged');
  });

  const pick = (date) => {
    setPickedDate(date === today ? null : date);
    setPicking(false);
  };

  return (
    <Card>
      <Select label="Type" options={TYPE_CHOICES} value={type} onChange={setType} />
      <PickerButton
        label="Date"
        icon="calendar"
        text={pickedDate ? weekdayDate(pickedDate) : 'Today'}
        isOpen={isPicking}
        onPress={() => setPicking(!isPicking)}
      />
      {isPicking && <DayPicker chosen={[pickedDate ?? today]} last={today} onPick={pick} />}
      <NumberField
        label="Minutes"
        limit={SESSION_MINUTES}
        step={5}
        onSubmitEditing={log.run}
        {...minutes.input}
      />
      <FailureNotice error={log.error} title="Could not save on this phone" />
      <Button label="Log session" onPress={log.run} />
    </Card>
  );
};

export default SessionForm;
