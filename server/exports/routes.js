import { cycleName } from '#rules';
import { found } from '../http/refuse.js';
import { answers, object, string, text } from '../http/schemas.js';
import { facilityById } from '../membership/queries.js';
import { namedCycle, readingDay } from '../program/calendar.js';
import { loadUnit } from '../settings/schemas.js';
import { csvFileName } from './csv.js';
import { memberSheet } from './memberSheet.js';
import { quarterSheet } from './quarterSheet.js';
import { recordsOfFacility, recordsOfMember } from './queries.js';

const SHEET = {
  querystring: object({}, { unit: { ...loadUnit, default: 'kg' } }),
  response: answers({ fileName: string, csv: string }),
};

export const exportRoutes = async (app) => {
  const { db, clock } = app;

  app.get(
    '/me/export',
    {
      config: { access: 'account' },
      schema: { summary: 'Everything that is stored about the caller, as CSV', ...SHEET },
    },
    async ({ member, query: { unit } }) => {
      const records = await recordsOfMember(db, member);
      found(records.user);
      return {
        fileName: csvFileName(`my benchmarks ${readingDay(member, clock())}`),
        csv: memberSheet(records, unit),
      };
    },
  );

  app.get(
    '/staff/exports/:cycleId',
    {
      config: { access: 'staff' },
      schema: {
        summary: "The facility's quarter as CSV, with a row for each verified member",
        params: object({ cycleId: text(64) }),
        ...SHEET,
      },
    },
    async ({ member: { facilityId }, params, query: { unit } }) => {
      const cycleId = namedCycle(params.cycleId).id;
      const facility = await facilityById(db, facilityId);
      return {
        fileName: csvFileName(`${facility.name} ${cycleName(cycleId)}`),
        csv: quarterSheet(await recordsOfFacility(db, facilityId, [cycleId]), cycleId, unit),
      };
    },
  );
};
