import Facility from './Facility';

export default { everyone: { Facility } };
