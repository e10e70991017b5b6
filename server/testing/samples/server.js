import { ANYONE, SIGNED_IN } from '../outsiders.js';

export default {
  'GET /health': { outsiders: ANYONE },
  'GET /me': { outsiders: SIGNED_IN },
};
