export default { verified: { StepsAndSleep: () => require('./StepsAndSleep').default } };
