import LateEntry from './LateEntry';
import PendingMembers from './PendingMembers';

export default { staff: { PendingMembers, LateEntry } };
