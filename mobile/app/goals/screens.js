import Goals from './Goals';
import SuggestedGoals from './SuggestedGoals';

export default { verified: { Goals, SuggestedGoals } };
