import { isSameNumber, isStaff, standingOf, withStanding } from '#rules';
import { updateUser } from '../accounts/users.js';
import { refuse } from '../http/refuse.js';
import { asStaff, heldToChange, selectUser } from './rights.js';

/**
 * Gives a member the standing that `choose(member)` names, if it names one. Returns the member as
 * they then are, or null for someone who is not this coach's to decide. Staff are appointed and
 * removed by the operator, so one coach cannot reject another.
 */
const decide = async (trx, coach, { id, isRefusal }, choose) => {
  const member = await heldToChange(trx, selectUser(trx, id)).executeTakeFirst();
  if (!member || isStaff(member)) return null;
  const isHere = member.facilityId === coach.facilityId;
  const standing = isHere ? await choose(member) : null;
  // A removal holds even if the member slipped away first: they cannot cancel their way back in.
  if (isRefusal || standing) {
    await trx
      .updateTable('formerMemberships')
      .set({ isWithdrawn: isRefusal })
      .where('userId', '=', id)
      .where('facilityId', '=', coach.facilityId)
      .execute();
  }
  if (!standing) return null;
  await updateUser(trx, id, withStanding(standing));
  return { ...member, ...withStanding(standing) };
};

/** Each decision holds only for the number and the standing that the coach saw. */
export const decideMany = (db, coach, decisions) =>
  asStaff(db, coach, async (trx) => {
    const members = [];
    // In one order, so that two coaches' lists cannot deadlock.
    for (const { id, membershipNumber, from, to } of decisions.toSorted((a, b) =>
      a.id.localeCompare(b.id),
    )) {
      const isRefusal = withStanding(to).membershipStatus === 'rejected';
      const isAsSeen = (member) =>
        isSameNumber(member.membershipNumber, membershipNumber) &&
        [from, to].includes(standingOf(member));
      members.push(await decide(trx, coach, { id, isRefusal }, (member) => isAsSeen(member) && to));
    }
    return members.filter(Boolean);
  });

const seenBy = (db, coach) =>
  db
    .selectFrom('seenNumbers')
    .select(['userId', 'membershipNumber'])
    .where('coachId', '=', coach.id);

/** Notes the requests that a coach has been shown, for an approval that does not name its number. */
export const noteSeenNumbers = async (db, coach, members) => {
  const seen = new Map(
    (await seenBy(db, coach).execute()).map((row) => [row.userId, row.membershipNumber]),
  );
  const news = members
    .filter(
      ({ membershipStatus, membershipNumber }) =>
        membershipStatus !== 'verified' && membershipNumber,
    )
    .filter(({ id, membershipNumber }) => seen.get(id) !== membershipNumber)
    .map(({ id, membershipNumber }) => ({ userId: id, coachId: coach.id, membershipNumber }));
  if (news.length === 0) return;
  await db
    .insertInto('seenNumbers')
    .values(news)
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'coachId'])
        .doUpdateSet(({ ref }) => ({ membershipNumber: ref('excluded.membershipNumber') })),
    )
    .execute();
};

/** An approval that names no number covers the one that this coach was last shown, if any. */
export const decideOne = (db, coach, id, { membershipStatus, membershipNumber }) =>
  asStaff(db, coach, (trx) =>
    decide(trx, coach, { id, isRefusal: membershipStatus === 'rejected' }, async (member) => {
      const standing = standingOf(member);
      if (membershipStatus === 'rejected') {
        return ['verified', 'removed'].includes(standing) ? 'removed' : 'rejected';
      }
      const shown =
        standing === 'verified'
          ? null
          : await seenBy(trx, coach).where('userId', '=', id).executeTakeFirst();
      const checked = membershipNumber ?? shown?.membershipNumber ?? member.membershipNumber;
      if (!isSameNumber(checked, member.membershipNumber)) {
        const reason = 'This member has changed their number since you saw it. Check it again.';
        refuse('out_of_date', { reason });
      }
      return 'verified';
    }),
  );
