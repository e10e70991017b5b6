import {
  cycleName,
  daysOfCycle,
  divisionName,
  entryFor,
  GUIDE_LENGTH,
  movementById,
  SCALING_NOTES_LENGTH,
  shortDate,
  TARGET_FIGURES,
  targetLimit,
} from '@fitness-benchmark-tracker/rules';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailScreen from '../../components/DetailScreen';
import FieldNote from '../../components/FieldNote';
import LeaveGuard from '../../components/LeaveGuard';
import NumberField from '../../components/NumberField';
import Segmented from '../../components/Segmented';
import TextField from '../../components/TextField';
import WriteNotice from '../../components/WriteNotice';
import { hasOwn } from '../../data/program';
import { useLoadUnit } from '../../data/units';
import { joinFacts, targetText } from '../../utils/format';
import LoadField from '../logging/LoadField';
import { ownerMark, ResetButton } from './Ownership';
import { useEntryForm } from './useEntryForm';
import { waitingChange } from './waitingChange';
import WithProgram from './WithProgram';

const PROSE = { multiline: true, autoCapitalize: 'sentences', autoCorrect: true };

const STARTS = [
  { value: 'next', label: 'From next cycle' },
  { value: 'now', label: 'Now' },
];

const startText = (from, [, nextCycle]) =>
  from === 'now' ? 'from now' : `from ${cycleName(nextCycle.id)}`;

const startHint = (from, [cycle, nextCycle]) =>
  from === 'now'
    ? `Members have locked their ${cycleName(cycle.id)} division. Their rings change at once.`
    : `Starts ${shortDate(daysOfCycle(nextCycle).first)}. ${cycleName(cycle.id)} keeps its target.`;

const TargetCard = ({ movement, entry, cycles, form }) => {
  const { from, fields } = form;
  const isOwn = hasOwn(entry, 'target', from);
  const networkTarget = targetText(movement, entry[from].network, useLoadUnit());
  return (
    <Card label="Target and load" aside={ownerMark(isOwn)}>
      <Segmented label="A change starts" options={STARTS} value={from} onChange={form.setFrom} />
      <FieldNote hint={startHint(from, cycles)} />
      <NumberField label="Target" limit={targetLimit(movement)} {...fields.targetValue.input} />
      {movement.weighted && <LoadField movement={movement} field={fields.recommendedLoadKg} />}
      {isOwn && (
        <ResetButton
          what="target"
          message={`It will be ${networkTarget}, ${startText(from, cycles)}.`}
          onReset={() => form.resetPart('target')}
        />
      )}
    </Card>
  );
};

const GuideCard = ({ entry, form: { fields, resetPart } }) => (
  <Card label="Coaching" aside={ownerMark(entry.guide.isOwn)}>
    <TextField
      {...PROSE}
      label="Guide"
      hint="Changes at once. The app adds the target, pace and load in each member’s unit."
      maxLength={GUIDE_LENGTH}
      {...fields.body.input}
    />
    <TextField
      {...PROSE}
      label="Scaling notes"
      maxLength={SCALING_NOTES_LENGTH}
      {...fields.scalingNotes.input}
    />
    {entry.guide.isOwn && (
      <ResetButton
        what="guide"
        message="Your facility’s guide and scaling notes will be deleted."
        onReset={() => resetPart('guide')}
      />
    )}
  </Card>
);

const Outcome = ({ entry, cycles, form: { change, reset, isChanged } }) => {
  // Another coach's later edit ends a success too, once it has been fetched.
  const holds = ({ answer }) =>
    !isChanged && JSON.stringify(answer?.entry) === JSON.stringify(entry);
  const savedText = ({ from, fields }) =>
    TARGET_FIGURES.some((name) => name in fields)
      ? `Saved for your facility, ${startText(from, cycles)}.`
      : 'Saved for your facility.';
  const resetText = ({ from, part }) =>
    `Back to the network’s ${part === 'guide' ? part : `target, ${startText(from, cycles)}`}.`;
  return (
    <>
      <WriteNotice write={change} saved={holds(change) && savedText(change.input)} />
      <WriteNotice write={reset} title="Not reset" saved={holds(reset) && resetText(reset.input)} />
    </>
  );
};

const TargetForm = ({ heading, movement, entry, cycles }) => {
  const loadUnit = useLoadUnit();
  const form = useEntryForm(movement, entry);
  const parts = { movement, entry, cycles, form };
  const summary = joinFacts(
    `Now: ${targetText(movement, entry.now, loadUnit)}`,
    waitingChange(movement, entry, cycles[1], loadUnit),
  );
  const footer = (
    <>
      <Outcome {...parts} />
      <Button label="Save" disabled={!form.isChanged} onPress={form.save} />
    </>
  );
  return (
    <DetailScreen
      {...heading}
      summary={summary}
      busy={form.change.busy || form.reset.busy}
      footer={footer}
    >
      <TargetCard {...parts} />
      <GuideCard {...parts} />
      <LeaveGuard when={form.isChanged} />
    </DetailScreen>
  );
};

const TargetEditor = ({ route: { params } }) => {
  const movement = movementById(params.movementId);
  const heading = { eyebrow: divisionName(params.division), title: movement.name };
  return (
    <WithProgram heading={heading}>
      {({ entries, cycles }) => (
        <TargetForm
          heading={heading}
          movement={movement}
          entry={entryFor(entries, movement.id, params.division)}
          cycles={cycles}
        />
      )}
    </WithProgram>
  );
};

export default TargetEditor;
