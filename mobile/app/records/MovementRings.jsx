import { divisionName, movementRing, MOVEMENTS } from '@fitness-benchmark-tracker/rules';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import MovementRing from './MovementRing';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { space } from '../../constants/theme';
import { useMe } from '../../data/me';
import { ownTarget } from '../../utils/program';

const MovementRings = () => {
  const navigation = useNavigation();
  const me = useMe();

  return (
    <Card label="Targets" aside={me.division && divisionName(me.division)}>
      <Row wraps gap={0} rowGap={space.l} style={styles.grid}>
        {MOVEMENTS.map((movement) => {
          const target = ownTarget(me, movement.id);
          return (
            <Touchable
              key={movement.id}
              style={styles.cell}
              onPress={() => navigation.navigate('Movement', { movementId: movement.id })}
            >
              <MovementRing
                size={96}
                movement={movement}
                target={target}
                cycleId={me.cycle.id}
                {...movementRing(me.scores, movement.id, target)}
              />
            </Touchable>
          );
        })}
      </Row>
      {!me.division && (
        <Button
          kind="quiet"
          label="Pick a division"
          onPress={() => navigation.navigate('Division')}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%' },
});

export default MovementRings;
