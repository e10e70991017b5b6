import RiseIn from '../../components/RiseIn';
import { useMe } from '../../data/me';
import { cycleStatus } from '../../utils/program';
import ChallengeRow from '../challenge/ChallengeRow';
import DayCards from '../habits/DayCards';
import HabitRings from '../habits/HabitRings';
import MovementRings from '../records/MovementRings';
import NewRecords from '../records/NewRecords';
import WeekCards from '../logging/WeekCards';
import TabScreen from './TabScreen';

const BLOCKS = [WeekCards, MovementRings, HabitRings, DayCards, ChallengeRow];

const Dashboard = () => (
  <TabScreen membersOnly eyebrow={cycleStatus(useMe())} title="Dashboard">
    <NewRecords />
    {BLOCKS.map((Block, order) => (
      <RiseIn key={order} order={order}>
        <Block />
      </RiseIn>
    ))}
  </TabScreen>
);

export default Dashboard;
