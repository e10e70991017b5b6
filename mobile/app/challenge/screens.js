import Challenge from './Challenge';

export default { verified: { Challenge } };
