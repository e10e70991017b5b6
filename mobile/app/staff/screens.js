export default {
  staff: {
    StaffHome: () => require('./StaffHome').default,
    Members: () => require('./Members').default,
    Roster: () => require('./Roster').default,
    RosterMember: () => require('./RosterMember').default,
    LateEntry: () => require('./LateEntry').default,
  },
};
