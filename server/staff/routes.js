import { staffProgramRoutes } from '../program/staffRoutes.js';
import { lateEntryRoutes } from './lateEntryRoutes.js';
import { staffMemberRoutes } from './memberRoutes.js';
import { rosterRoutes } from './rosterRoutes.js';

/** Every route here is for staff, and takes its facility from the caller, never from the request. */
export const staffRoutes = async (app) => {
  app.addHook('onRoute', (route) => {
    route.config = { ...route.config, access: 'staff' };
  });
  for (const routes of [staffMemberRoutes, rosterRoutes, lateEntryRoutes, staffProgramRoutes]) {
    app.register(routes, { prefix: '/staff' });
  }
};
