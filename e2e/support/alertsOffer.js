import { NEWCOMER } from './gym.js';

export const ALERTS_OFFER = 'Don’t miss benchmark week';

/** Takes the newcomer's phone to the offer, which waits for a first division. */
export const reachAlertsOffer = async ({ gym, phone }) => {
  await phone.tap('Decide later');
  await phone.isOn('Dashboard');
  await phone.seesNo(ALERTS_OFFER);
  await (
    await gym.as(NEWCOMER)
  )('POST', '/division-choice', { division: 'pro' });
  await phone.foreground();
  await phone.sees(ALERTS_OFFER);
};
