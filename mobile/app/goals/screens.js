import Goals from './Goals';

export default { verified: { Goals } };
