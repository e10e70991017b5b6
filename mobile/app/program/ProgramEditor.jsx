import { DIVISIONS, entryFor, MOVEMENTS } from '@fitness-benchmark-tracker/rules';
import AppText from '../../components/AppText';
import DetailScreen from '../../components/DetailScreen';
import Group from '../../components/Group';
import ListRow from '../../components/ListRow';
import { useMe } from '../../data/me';
import { hasOwn } from '../../data/program';
import { useLoadUnit } from '../../data/units';
import { targetText } from '../../utils/format';
import { OwnPill } from './Ownership';
import { waitingChange } from './waitingChange';
import WithProgram from './WithProgram';

const EntryRow = ({ movement, division, program: { entries, cycles }, onPress }) => {
  const loadUnit = useLoadUnit();
  const entry = entryFor(entries, movement.id, division.id);
  const target = targetText(movement, entry.now, loadUnit);
  const waiting = waitingChange(movement, entry, cycles[1], loadUnit);
  const isOwn = hasOwn(entry, 'target', 'now') || hasOwn(entry, 'guide');
  const spoken = [movement.name, division.name, target, waiting, isOwn && 'your facility’s'];
  return (
    <ListRow
      name={spoken.filter(Boolean).join(', ')}
      title={division.name}
      subtitle={target}
      trailing={isOwn && <OwnPill />}
      onPress={onPress}
    >
      {waiting && (
        <AppText kind="note" tone="accent">
          {waiting}
        </AppText>
      )}
    </ListRow>
  );
};

const ProgramEditor = ({ navigation }) => {
  const heading = {
    eyebrow: useMe().facility.name,
    title: 'Targets and guides',
    summary: 'The network’s figures are estimates. Changes apply to your facility only.',
  };
  const open = (movementId, division) =>
    navigation.navigate('TargetEditor', { movementId, division });
  return (
    <WithProgram heading={heading}>
      {(program) => (
        <DetailScreen {...heading}>
          {MOVEMENTS.map((movement) => (
            <Group key={movement.id} label={movement.name}>
              {DIVISIONS.map((division) => (
                <EntryRow
                  key={division.id}
                  movement={movement}
                  division={division}
                  program={program}
                  onPress={() => open(movement.id, division.id)}
                />
              ))}
            </Group>
          ))}
        </DetailScreen>
      )}
    </WithProgram>
  );
};

export default ProgramEditor;
