import { MOVEMENTS } from '@fitness-benchmark-tracker/rules';
import { useIsFocused } from '@react-navigation/native';
import Group from '../../components/Group';
import ListRow from '../../components/ListRow';
import RiseIn from '../../components/RiseIn';
import { MOVEMENT_ICONS } from '../../constants/icons';
import { useGuides } from '../../data/program';
import TabScreen from './TabScreen';

const Learn = ({ navigation }) => {
  // Fetched when the tab is opened, so that a guide opens at once and is there offline.
  useGuides({ enabled: useIsFocused() });
  return (
    <TabScreen eyebrow="Standards and scaling" title="Learn">
      <RiseIn>
        <Group>
          {MOVEMENTS.map(({ id, name, unit }) => (
            <ListRow
              key={id}
              icon={MOVEMENT_ICONS[id]}
              title={name}
              subtitle={`Most ${unit} in one minute`}
              onPress={() => navigation.navigate('Guide', { movementId: id })}
            />
          ))}
        </Group>
      </RiseIn>
    </TabScreen>
  );
};

export default Learn;
