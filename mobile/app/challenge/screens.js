export default { verified: { Challenge: () => require('./Challenge').default } };
