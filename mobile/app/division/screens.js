export default { verified: { Division: () => require('./Division').default } };
