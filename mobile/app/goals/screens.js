export default {
  verified: {
    Goals: () => require('./Goals').default,
    SuggestedGoals: () => require('./SuggestedGoals').default,
  },
};
