import Movement from './Movement';

export default { verified: { Movement } };
