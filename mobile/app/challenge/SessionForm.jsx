import {
  readNumber,
  SESSION_MINUTES,
  SESSION_TYPES,
  weekdayDate,
} from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import AboveKeyboard from '../../components/AboveKeyboard';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DayPicker from '../../components/DayPicker';
import LeaveGuard from '../../components/LeaveGuard';
import NumberField from '../../components/NumberField';
import PickerButton from '../../components/PickerButton';
import Select from '../../components/Select';
import WriteNotice from '../../components/WriteNotice';
import { phoneDate, useToday } from '../../context/TodayContext';
import { useLogSession } from '../../data/challenge';
import { haptics } from '../../services/haptics';
import { useField } from '../../utils/useField';
import SessionLogged from './SessionLogged';

const TYPE_CHOICES = SESSION_TYPES.map((type) => ({ value: type, label: type }));
const USUAL = { type: SESSION_TYPES[0], minutes: 45 };

/** `isListed(id)` says whether a session still stands: it may since be refused or deleted. */
const SessionForm = ({ isListed }) => {
  const today = useToday();
  const [last, setLast] = useState(USUAL);
  const [pickedDate, setPickedDate] = useState(null);
  const [isPicking, setPicking] = useState(false);
  const [type, setType] = useState(USUAL.type);
  const minutes = useField(String(last.minutes), (text) => readNumber(SESSION_MINUTES, text));
  const isChanged = minutes.isChanged || type !== last.type || pickedDate !== null;

  const write = useLogSession({
    onSaved: ({ session }) => {
      haptics.commit();
      setLast(session);
      minutes.reset();
      setPickedDate(null);
      setPicking(false);
    },
  });

  const log = () => {
    if (minutes.check())
      write.run({ date: pickedDate ?? phoneDate(), minutes: minutes.value, type });
  };

  const pick = (date) => {
    setPickedDate(date === today ? null : date);
    setPicking(false);
  };

  return (
    <>
      <LeaveGuard when={isChanged} />
      <Card>
        <Select label="Type" options={TYPE_CHOICES} value={type} onChange={setType} />
        <PickerButton
          label="Date"
          icon="calendar"
          text={pickedDate ? weekdayDate(pickedDate) : 'Today'}
          isOpen={isPicking}
          onPress={() => setPicking(!isPicking)}
        />
        {isPicking && (
          <DayPicker chosen={[pickedDate ?? today]} today={today} last={today} onPick={pick} />
        )}
        <AboveKeyboard>
          <NumberField
            label="Minutes"
            limit={SESSION_MINUTES}
            step={5}
            onSubmitEditing={log}
            {...minutes.input}
          />
          <Button label="Log session" onPress={log} />
        </AboveKeyboard>
      </Card>
      <WriteNotice write={write} title="Session not logged" />
      {!isChanged && isListed(last.id) && <SessionLogged key={last.id} session={last} />}
    </>
  );
};

export default SessionForm;
