import WeekSummary from './WeekSummary';

export default { verified: { WeekSummary } };
