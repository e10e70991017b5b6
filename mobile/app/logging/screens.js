export default {
  verified: {
    LogScore: () => require('./LogScore').default,
    EditScore: () => require('./EditScore').default,
    Practice: () => require('../clock/Practice').default,
  },
};
