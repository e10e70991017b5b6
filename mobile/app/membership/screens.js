import Facility from './Facility';
import Name from './Name';

export default { everyone: { Facility, Name } };
