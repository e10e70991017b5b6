export const STANDING_NAMES = {
  none: 'Not requested',
  pending: 'Pending',
  verified: 'Verified',
  rejected: 'Rejected',
  removed: 'Removed',
};

/** What to tell someone whom the facility has turned down, and nothing for anyone else. */
export const refusalNote = (standing, facility) =>
  ({
    rejected: {
      title: 'Request rejected',
      message: `${facility?.name} could not match your membership number. Check it and send it again.`,
      action: 'Correct my request',
    },
    removed: {
      title: 'Membership ended',
      message: `${facility?.name} has taken you off its list. Your history is kept. Talk to a coach, or ask to join a gym.`,
      action: 'Ask to join a gym',
    },
  })[standing];
