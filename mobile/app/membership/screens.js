export default {
  everyone: {
    Facility: () => require('./Facility').default,
    Name: () => require('./Name').default,
  },
};
