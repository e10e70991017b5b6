import { checkBenchmarkWeek } from '#rules';
import { enforce } from '../http/refuse.js';
import { answers, day, object, text } from '../http/schemas.js';
import { asStaff } from '../staff/rights.js';
import { moveBenchmarkWeek, namedCycle, resetBenchmarkWeek } from './calendar.js';
import { staffCycle } from './schemas.js';
import { staffCycles } from './staffView.js';

const WEEK = { params: object({ cycleId: text(64) }), response: answers({ cycle: staffCycle }) };

export const weekRoutes = async (app) => {
  const changeWeek = (coach, cycle, change) =>
    asStaff(app.db, coach, async (trx) => {
      await change(trx, { facilityId: coach.facilityId, cycleId: cycle.id });
      const [changed] = await staffCycles(trx, coach.facilityId, [cycle]);
      return { cycle: changed };
    });

  app.put(
    '/benchmark-weeks/:cycleId',
    {
      schema: {
        summary: "Move the facility's benchmark week within its cycle",
        body: object({ benchmarkWeekStart: day, benchmarkWeekEnd: day }),
        ...WEEK,
      },
    },
    async ({ member, params, body: week }) => {
      const cycle = namedCycle(params.cycleId);
      enforce(checkBenchmarkWeek(cycle, week));
      return changeWeek(member, cycle, (trx, key) => moveBenchmarkWeek(trx, { ...key, ...week }));
    },
  );

  app.delete(
    '/benchmark-weeks/:cycleId',
    { schema: { summary: "Go back to the network's benchmark week", ...WEEK } },
    async ({ member, params }) =>
      changeWeek(member, namedCycle(params.cycleId), resetBenchmarkWeek),
  );
};
