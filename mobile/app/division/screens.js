import Division from './Division';

export default { verified: { Division } };
