import LateEntry from './LateEntry';
import Members from './Members';
import Roster from './Roster';
import RosterMember from './RosterMember';
import StaffHome from './StaffHome';

export default { staff: { StaffHome, Members, Roster, RosterMember, LateEntry } };
