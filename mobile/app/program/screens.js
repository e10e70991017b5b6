import ProgramEditor from './ProgramEditor';
import TargetEditor from './TargetEditor';
import WeekEditor from './WeekEditor';

export default { staff: { ProgramEditor, TargetEditor, WeekEditor } };
