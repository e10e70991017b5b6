import ClassScores from './ClassScores';
import CoachedClass from './CoachedClass';

export default { staff: { CoachedClass, ClassScores } };
