import { DIVISIONS, entryFor, MOVEMENTS } from '@fitness-benchmark-tracker/rules';
import DetailScreen from '../../components/DetailScreen';
import Group from '../../components/Group';
import ListRow from '../../components/ListRow';
import { useMe } from '../../data/me';
import { useLoadUnit } from '../../data/units';
import { targetText } from '../../utils/format';

const ProgramEditor = ({ navigation }) => {
  const { facility, targets } = useMe();
  const loadUnit = useLoadUnit();
  return (
    <DetailScreen
      eyebrow={facility.name}
      title="Targets and guides"
      summary="The network’s figures are estimates. Changes apply to your facility only."
    >
      {MOVEMENTS.map((movement) => (
        <Group key={movement.id} label={movement.name}>
          {DIVISIONS.map(({ id, name }) => {
            const target = targetText(movement, entryFor(targets, movement.id, id), loadUnit);
            return (
              <ListRow
                key={id}
                name={`${movement.name}, ${name}, ${target}`}
                title={name}
                subtitle={target}
                onPress={() =>
                  navigation.navigate('TargetEditor', { movementId: movement.id, division: id })
                }
              />
            );
          })}
        </Group>
      ))}
    </DetailScreen>
  );
};

export default ProgramEditor;
