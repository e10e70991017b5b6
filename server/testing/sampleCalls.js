import { defaultsIn } from './defaultsIn.js';
import { accepted } from './gym.js';

/** For each route, what `outsiders` get from it, and a valid `call` if it takes any input. */
export const SAMPLES = Object.assign(
  {},
  ...(await defaultsIn(new URL('samples/', import.meta.url))),
);

/** The valid call of each named route. Those that name a record name one of `owner`'s. */
export const sampleCalls = async (gym, owner, names = Object.keys(SAMPLES)) => {
  const { score } = accepted(await owner.log(30, { replace: true }));
  const calls = {};
  for (const name of names.filter((each) => SAMPLES[each].call)) {
    calls[name] = await SAMPLES[name].call({ ...gym, owner, score });
  }
  return calls;
};

export const sampleCall = async (gym, owner, name) => (await sampleCalls(gym, owner, [name]))[name];
