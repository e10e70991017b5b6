import { countText, cycleName, weekDates } from '@fitness-benchmark-tracker/rules';
import Group from '../../components/Group';
import ListRow from '../../components/ListRow';
import { useMe } from '../../data/me';
import { useOpenGrants } from '../../data/roster';
import { joinFacts } from '../../utils/format';
import { lastTestedCycleId } from './quarters';
import StaffScreen from './StaffScreen';
import WaitingRow from './WaitingRow';

const StaffHome = ({ navigation }) => {
  const me = useMe();
  const grants = useOpenGrants();
  const opens = (screen, params) => () => navigation.navigate(screen, params);

  return (
    <StaffScreen eyebrow={me.facility.name} title="Staff tools">
      <Group label="People">
        <WaitingRow
          icon="account-check"
          title="Members"
          subtitle="Approve or find someone"
          onPress={opens('Members')}
        />
        <ListRow
          icon="clipboard-check-outline"
          title="Roster"
          subtitle="Who has tested, late entry and export"
          onPress={opens('Roster', { cycleId: lastTestedCycleId(me) })}
        />
        <ListRow
          icon="timer-outline"
          title="Run a class"
          subtitle="One clock, then everyone’s scores"
          onPress={opens('CoachedClass')}
        />
        {grants.map(({ cycleId, members }) => (
          <ListRow
            key={cycleId}
            icon="clock-plus-outline"
            title="Late entry"
            subtitle={joinFacts(cycleName(cycleId), `Open for ${countText(members, 'member')}`)}
            onPress={opens('LateEntry', { cycleId, list: 'open' })}
          />
        ))}
      </Group>
      <Group label="Program">
        <ListRow
          icon="calendar-edit"
          title="Benchmark week"
          subtitle={weekDates(me.cycle)}
          onPress={opens('WeekEditor')}
        />
        <ListRow
          icon="bullseye-arrow"
          title="Targets and guides"
          subtitle="For each movement and division"
          onPress={opens('ProgramEditor')}
        />
      </Group>
    </StaffScreen>
  );
};

export default StaffHome;
