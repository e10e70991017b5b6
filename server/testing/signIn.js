import { callerOf } from './caller.js';
import { accepted, PASSWORD } from './gym.js';

export const newcomer = (index = 0) => ({
  email: `newcomer${index}@example.com`,
  password: PASSWORD,
  phone: `+1512${5550100 + index}`,
});

/** Starts a sign-up, sign-in or reset, and gives the `{ challengeId, code }` that finishes it. */
export const askForCode = async ({ stranger, texts }, flow, body) => {
  const { challengeId } = accepted(await stranger.post(`/auth/${flow}`, body));
  return { challengeId, code: texts.at(-1).code };
};

export const enterCode = ({ stranger }, body) => stranger.post('/auth/verify-code', body);

export const withWrongCode = (sent) => ({
  ...sent,
  code: sent.code === '000000' ? '000001' : '000000',
});

/** Goes through a whole flow, and gives a caller that holds its token. */
export const finishFlow = async (gym, flow, body, more) => {
  const sent = await askForCode(gym, flow, body);
  const { token } = accepted(await enterCode(gym, { ...sent, ...more }));
  return { token, ...callerOf(gym.app, { token }) };
};
