export default { verified: { Movement: () => require('./Movement').default } };
