export default {
  verified: {
    Recap: () => require('./Recap').default,
    WeekSummary: () => require('./WeekSummary').default,
  },
};
