import StepsAndSleep from './StepsAndSleep';

export default { verified: { StepsAndSleep } };
