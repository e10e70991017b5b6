import { defaultsIn } from './defaultsIn.js';
import { accepted } from './gym.js';

/** For each route, what `outsiders` get from it, and a valid `call` if it takes any input. */
export const SAMPLES = Object.assign(
  {},
  ...(await defaultsIn(new URL('samples/', import.meta.url))),
);

/** Each route's valid call. Those that name a record name one of `owner`'s. */
export const sampleCalls = async (gym, owner) => {
  const { score } = accepted(await owner.log(30, { replace: true }));
  const calls = {};
  for (const [name, { call }] of Object.entries(SAMPLES)) {
    if (call) calls[name] = await call({ ...gym, owner, score });
  }
  return calls;
};
