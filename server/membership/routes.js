import { checkFilled, checkName, isStaff, MEMBERSHIP_NUMBER_LENGTH, searchFor } from '#rules';
import { updateUser, userById } from '../accounts/users.js';
import { enforce, found } from '../http/refuse.js';
import { answers, listOf, number, object, orNull, string, text, uuid } from '../http/schemas.js';
import { activeFacilities, facilityById, named, waitingRequests } from './queries.js';
import { cancelRequest, requestMembership, wayBack } from './requests.js';
import { facility, membershipStatus, rightsFields, typedName, userFields } from './schemas.js';

const config = { access: 'account' };
const membership = answers({ user: object(userFields), facility: orNull(facility) });

export const membershipRoutes = async (app) => {
  const { db, clock } = app;

  const membershipOf = async (userId) => {
    const user = found(await userById(db, userId));
    return { user, facility: await facilityById(db, user.facilityId) };
  };

  app.get(
    '/facilities',
    {
      config,
      schema: {
        summary: 'Active facilities, searched by name, city or state',
        querystring: object({}, { q: text(100) }),
        response: answers({ facilities: listOf(facility) }),
      },
    },
    async ({ query }) => {
      const matches = searchFor(query.q ?? '');
      const facilities = await activeFacilities(db);
      return {
        facilities: facilities.filter(({ name, city, state }) => matches(name, city, state)),
      };
    },
  );

  app.post(
    '/membership-requests',
    {
      config,
      schema: {
        summary: 'Ask a facility to verify a membership',
        body: object(
          { facilityId: uuid, membershipNumber: text(MEMBERSHIP_NUMBER_LENGTH) },
          { name: typedName },
        ),
        response: membership,
      },
    },
    async ({ member, body: { facilityId, membershipNumber, name } }) => {
      enforce(checkFilled(membershipNumber, 'your membership number'));
      if (name !== undefined) enforce(checkName(name));
      const wanted = {
        facilityId: facilityId.toLowerCase(),
        membershipNumber: membershipNumber.trim(),
        name,
      };
      await requestMembership(db, member.id, wanted, clock());
      return membershipOf(member.id);
    },
  );

  app.get(
    '/membership-requests/way-back',
    {
      config,
      schema: {
        summary: 'The membership that cancelling the request would lead back to',
        response: answers({
          wayBack: orNull(object({ facility, membershipNumber: orNull(string), membershipStatus })),
        }),
      },
    },
    async ({ member }) => {
      const back = await wayBack(db, found(await userById(db, member.id)), clock());
      return { wayBack: back && { ...back, facility: await facilityById(db, back.facilityId) } };
    },
  );

  app.delete(
    '/membership-requests',
    {
      config,
      schema: { summary: 'Cancel a change of facility or number', response: membership },
    },
    async ({ member }) => {
      await cancelRequest(db, member.id, clock());
      return membershipOf(member.id);
    },
  );

  app.put(
    '/me/name',
    {
      config,
      schema: {
        summary: 'Set the name that staff see',
        body: object({ name: typedName }),
        response: answers({ name: string }),
      },
    },
    async ({ member, body }) => {
      enforce(checkName(body.name));
      const fields = named(body.name);
      await updateUser(db, member.id, fields);
      return fields;
    },
  );

  app.get(
    '/me/rights',
    {
      config,
      schema: {
        summary: "The caller's role and standing, cheap to poll; for staff, how many requests wait",
        response: answers({ rights: object(rightsFields), waiting: orNull(number) }),
      },
    },
    async ({ member }) => ({
      rights: member,
      waiting: isStaff(member) ? await waitingRequests(db, member.facilityId) : null,
    }),
  );
};
