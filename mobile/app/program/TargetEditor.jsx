import {
  checkFilled,
  divisionName,
  entryFor,
  GUIDE_LENGTH,
  movementById,
  readNumber,
  SCALING_NOTES_LENGTH,
  targetLimit,
} from '@fitness-benchmark-tracker/rules';
import { useQueryClient } from '@tanstack/react-query';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailScreen from '../../components/DetailScreen';
import LeaveGuard from '../../components/LeaveGuard';
import Loading from '../../components/Loading';
import NumberField from '../../components/NumberField';
import TextField from '../../components/TextField';
import { useApi } from '../../data/api';
import { amendCache } from '../../data/cache';
import { allValid, checkedBy, useField } from '../../utils/useField';
import { GUIDES, useGuides } from '../../data/program';
import LoadField from '../logging/LoadField';
import { useLoadField } from '../logging/useLoadField';
import { useStaffAction } from '../staff/useStaffAction';

const PROSE = { multiline: true, autoCapitalize: 'sentences', autoCorrect: true };

const TargetForm = ({ heading, movement, target, guide }) => {
  const api = useApi();
  const cache = useQueryClient();
  const value = useField(String(target.targetValue), (text) =>
    readNumber(targetLimit(movement), text),
  );
  const load = useLoadField(target.recommendedLoadKg);
  const notes = useField(target.scalingNotes, (text) => ({ value: text }));
  const body = useField(
    guide.body,
    checkedBy((text) => checkFilled(text, 'the text of the guide')),
  );
  const isTargetChanged = value.value !== target.targetValue || load.isChanged || notes.isChanged;

  // Only what changed is saved, so that the rest keeps following the network's program.
  const save = useStaffAction(async () => {
    const put = async (list, changes) => {
      const answer = await api.put(`staff/${list}/${movement.id}/${target.division}`, changes);
      // The first entry that matches is the one in force.
      amendCache(cache, GUIDES, (content) => ({
        [list]: [...Object.values(answer), ...content[list]],
      }));
    };
    if (isTargetChanged) {
      await put('targets', {
        targetValue: value.value,
        recommendedLoadKg: load.value,
        scalingNotes: notes.text,
      });
    }
    if (body.isChanged) await put('guides', { body: body.text });
    [value, load, notes, body].forEach((field) => field.reset());
    return 'Saved for your facility.';
  });

  const footer = (
    <>
      {save.outcome}
      <Button label="Save" onPress={() => allValid(value, load, body) && save.run()} />
    </>
  );

  return (
    <DetailScreen {...heading} busy={save.busy} footer={footer}>
      <Card>
        <NumberField label="Target" limit={targetLimit(movement)} {...value.input} />
        {movement.weighted && <LoadField movement={movement} field={load} />}
      </Card>
      <Card>
        <TextField {...PROSE} label="Guide" maxLength={GUIDE_LENGTH} {...body.input} />
        <TextField
          {...PROSE}
          label="Scaling notes"
          maxLength={SCALING_NOTES_LENGTH}
          {...notes.input}
        />
      </Card>
      <LeaveGuard when={isTargetChanged || body.isChanged} />
    </DetailScreen>
  );
};

const TargetEditor = ({ route: { params } }) => {
  const query = useGuides();
  const movement = movementById(params.movementId);
  const heading = { eyebrow: divisionName(params.division), title: movement.name };

  if (!query.data) {
    return (
      <DetailScreen {...heading}>
        <Loading query={query} />
      </DetailScreen>
    );
  }
  const entryIn = (entries) => entryFor(entries, movement.id, params.division);
  return (
    <TargetForm
      heading={heading}
      movement={movement}
      target={entryIn(query.data.targets)}
      guide={entryIn(query.data.guides)}
    />
  );
};

export default TargetEditor;
