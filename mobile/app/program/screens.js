export default {
  staff: {
    ProgramEditor: () => require('./ProgramEditor').default,
    TargetEditor: () => require('./TargetEditor').default,
    WeekEditor: () => require('./WeekEditor').default,
  },
};
