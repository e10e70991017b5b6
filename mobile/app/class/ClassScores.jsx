import {
  countText,
  cycleName,
  DIVISIONS,
  entryFor,
  isWeekOpen,
  movementById,
  MOVEMENTS,
  shownLoadKg,
} from '@fitness-benchmark-tracker/rules';
import { useRef, useState } from 'react';
import Button from '../../components/Button';
import DetailScreen from '../../components/DetailScreen';
import Group from '../../components/Group';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Segmented from '../../components/Segmented';
import {
  classDraftKey,
  useClassMembers,
  useCoachedClass,
  useUnsavedClassKeys,
} from '../../data/coachedClass';
import { useMe } from '../../data/me';
import { useLoadUnit } from '../../data/units';
import { joinFacts } from '../../utils/format';
import Clock from '../clock/Clock';
import ClassRow from './ClassRow';

const MOVEMENT_CHOICES = MOVEMENTS.map(({ id, name }) => ({ value: id, label: name }));

/** Their own last load, else their division's; the lightest division's where they have none. */
const suggestedKgFor = (member, movement, targets, unit) => {
  const target = entryFor(targets, movement.id, member.division ?? DIVISIONS[0].id);
  return member.lastLoadsKg[movement.id] ?? shownLoadKg(movement, target, unit);
};

const ScoreSheet = ({ current, onPickMovement }) => {
  const { cycle, today, targets } = useMe();
  const unit = useLoadUnit();
  const { data, error, refetch } = useClassMembers(current);
  const unsavedKeys = useUnsavedClassKeys();
  const rows = useRef({});
  const [clock, setClock] = useState('ready');

  const { cycleId, people } = current;
  const movement = movementById(current.movementId);
  const isLate = cycleId !== cycle.id || !isWeekOpen(cycle, today);
  const memberOf = (person) => data?.members.find(({ id }) => id === person.id);
  const unsavedIn = ({ id: movementId }) =>
    people.filter(({ id }) => unsavedKeys.includes(classDraftKey(movementId, id)));
  const unsaved = unsavedIn(movement);
  const leftElsewhere = MOVEMENTS.filter((each) => each !== movement && unsavedIn(each).length > 0);
  const firstBlank = people.find((person) => !unsaved.includes(person));
  const saveAll = () => unsaved.forEach(({ id }) => rows.current[id].save());

  if (clock === 'running') {
    return (
      <Clock
        movement={movement}
        eyebrow={`Class of ${people.length}`}
        onEnd={() => setClock('ended')}
        onCancel={() => setClock('ready')}
      />
    );
  }

  const footer = (
    <Row wraps>
      <Button
        grows
        kind={unsaved.length > 0 ? 'quiet' : 'primary'}
        icon="timer-outline"
        label="Start clock"
        onPress={() => setClock('running')}
      />
      {unsaved.length > 0 && (
        <Button grows label={`Save ${countText(unsaved.length, 'score')}`} onPress={saveAll} />
      )}
    </Row>
  );

  return (
    <DetailScreen
      eyebrow={joinFacts(isLate ? 'Late entry' : 'Benchmark week', cycleName(cycleId))}
      title="Class scores"
      footer={footer}
    >
      <Segmented
        label="Movement"
        options={MOVEMENT_CHOICES}
        value={movement.id}
        onChange={(movementId) => {
          setClock('ready');
          onPickMovement(movementId);
        }}
      />
      {error && (
        <Notice
          tone="warning"
          title="Could not load the class"
          message={`${error.message} What you type stays on this phone.`}
          actions={[{ label: 'Load again', onPress: refetch }]}
        />
      )}
      {leftElsewhere.length > 0 && (
        <Notice
          tone="warning"
          message={`Not saved yet: ${leftElsewhere.map(({ name }) => name).join(', ')}.`}
        />
      )}
      <Group
        label={movement.name}
        count={joinFacts(movement.unit, movement.weighted && `${unit} ${movement.loadNote}`)}
      >
        {people.map((person, index) => {
          const member = memberOf(person);
          const next = people[index + 1];
          return (
            <ClassRow
              key={classDraftKey(movement.id, person.id)}
              ref={(row) => void (rows.current[person.id] = row)}
              {...{ person, movement, cycleId }}
              saved={member?.scores.find(({ movementId }) => movementId === movement.id)}
              hasLeft={Boolean(data) && !member}
              suggestedKg={member ? suggestedKgFor(member, movement, targets, unit) : null}
              autoFocus={clock === 'ended' && person === firstBlank}
              onNext={next && (() => rows.current[next.id].focus())}
            />
          );
        })}
      </Group>
    </DetailScreen>
  );
};

/** One movement at a time: run the clock, type down the list, and save them all. */
const ClassScores = () => {
  const { current, change } = useCoachedClass();
  // A class that is open at midnight goes on, though a finished one lapses then.
  const [opened] = useState(current);
  const shown = current ?? opened;
  return (
    <ScoreSheet current={shown} onPickMovement={(movementId) => change({ ...shown, movementId })} />
  );
};

export default ClassScores;
