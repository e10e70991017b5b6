import WeekResults from './WeekResults';

const WeekSummary = ({ route }) => <WeekResults cycleId={route.params.cycleId} />;

export default WeekSummary;
