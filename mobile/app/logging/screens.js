import Practice from '../clock/Practice';
import EditScore from './EditScore';
import LogScore from './LogScore';

export default { verified: { LogScore, EditScore, Practice } };
