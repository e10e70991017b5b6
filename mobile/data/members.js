import { isSameNumber, standingOf } from '@fitness-benchmark-tracker/rules';
import { usePeoplePages } from './pages';
import { refreshStaffLists, STAFF } from './roster';
import { defineWrite } from './write';

export const PEOPLE = [...STAFF, 'people'];

const PAGE = 100;

/** The facility's people of one `status`, or with `q` those of any status that match it. */
export const usePeople = ({ status, q }) =>
  usePeoplePages(PEOPLE, 'staff/members', { ...(q ? { q } : { status }), limit: PAGE });

/** Gives `member` the standing `to`, provided that they are still as the coach sees them now. */
export const decisionOn = (member, to) => ({
  id: member.id,
  membershipNumber: member.membershipNumber,
  from: standingOf(member),
  to,
});

const withChanges = (page, changed) => ({
  ...page,
  members: page.members.map((member) => ({
    ...member,
    ...changed.find(({ id }) => id === member.id),
  })),
});

/** Its answer lists the `members` for whom the decision held. */
export const useDecide = defineWrite('decideMembers', {
  send: ({ api }, { decisions }) => api.post('staff/decisions', { decisions }),
  keep: ({ cache }, { members }) => {
    cache.setQueriesData(
      { queryKey: PEOPLE },
      (list) => list && { ...list, pages: list.pages.map((page) => withChanges(page, members)) },
    );
    refreshStaffLists(cache);
  },
  findOut: async ({ api }, { decisions }) => {
    const wanted = new Map(decisions.map((decision) => [decision.id, decision]));
    const members = (await api.get('staff/members')).members.filter((member) => {
      const decision = wanted.get(member.id);
      return (
        decision?.to === standingOf(member) &&
        isSameNumber(decision.membershipNumber, member.membershipNumber)
      );
    });
    return members.length > 0 && { members };
  },
});
