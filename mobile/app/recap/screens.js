import Recap from './Recap';
import WeekSummary from './WeekSummary';

export default { verified: { Recap, WeekSummary } };
