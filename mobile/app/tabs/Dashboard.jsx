import { HABIT_RING_DAYS } from '@fitness-benchmark-tracker/rules';
import Card from '../../components/Card';
import DrawnInTurn from '../../components/DrawnInTurn';
import RiseIn from '../../components/RiseIn';
import { useMe } from '../../data/me';
import { cycleStatus, openCycleIds } from '../../utils/program';
import ChallengeRow from '../challenge/ChallengeRow';
import GoalsSummary from '../goals/GoalsSummary';
import Checklist from '../habits/Checklist';
import CycleProgress from '../habits/CycleProgress';
import HabitRings from '../habits/HabitRings';
import Water from '../habits/Water';
import HealthReadouts from '../health/HealthReadouts';
import WeekCards from '../logging/WeekCards';
import NamePrompt from '../membership/NamePrompt';
import MovementRings from '../records/MovementRings';
import NewRecords from '../records/NewRecords';
import BenchmarkAlertsOffer from '../reminders/BenchmarkAlertsOffer';
import StaffRow from '../staff/StaffRow';
import TabScreen from './TabScreen';

const HabitSummary = () => (
  <Card label="Habits" aside={`Last ${HABIT_RING_DAYS} days`}>
    <HabitRings />
  </Card>
);

// Each of these draws nothing most of the time.
const PROMPTS = [NamePrompt, BenchmarkAlertsOffer];

// Each inner list rises in as one block, and has a part that always draws.
const WHILE_TESTING = [
  [WeekCards, ...PROMPTS],
  [MovementRings, GoalsSummary],
  [Checklist, Water],
  [HabitSummary, HealthReadouts, ChallengeRow],
];

const BETWEEN_TESTS = [
  [Checklist],
  [Water, ...PROMPTS],
  [CycleProgress, WeekCards, GoalsSummary],
  [ChallengeRow, HabitSummary, HealthReadouts, MovementRings],
];

const BLOCKS_ON_FIRST_SCREEN = 2;

const Dashboard = () => {
  const me = useMe();
  const blocks = openCycleIds(me).length > 0 ? WHILE_TESTING : BETWEEN_TESTS;
  return (
    <TabScreen membersOnly eyebrow={cycleStatus(me)} title="Dashboard">
      <StaffRow />
      <NewRecords />
      {blocks.map((parts, order) => (
        <DrawnInTurn key={order} isNeeded={order < BLOCKS_ON_FIRST_SCREEN}>
          <RiseIn order={order}>
            {parts.map((Part, index) => (
              <Part key={index} />
            ))}
          </RiseIn>
        </DrawnInTurn>
      ))}
    </TabScreen>
  );
};

export default Dashboard;
