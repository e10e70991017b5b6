export default { everyone: { Guide: () => require('./Guide').default } };
