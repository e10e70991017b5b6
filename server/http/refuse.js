import { RefusalError } from '#rules';

export const refuse = (code, details) => {
  throw new RefusalError({ code, ...details });
};

/** Takes the result of one of the rules' `check…` functions. */
export const enforce = (refused) => {
  if (refused) throw new RefusalError(refused);
};

/** Someone else's record answers exactly as one that does not exist. */
export const found = (record) => record ?? refuse('not_found');
