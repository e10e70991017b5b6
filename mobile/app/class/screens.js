export default {
  staff: {
    CoachedClass: () => require('./CoachedClass').default,
    ClassScores: () => require('./ClassScores').default,
  },
};
