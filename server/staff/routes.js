import { staffMemberRoutes } from './memberRoutes.js';
import { staffProgramRoutes } from '../program/staffRoutes.js';

/** Every route here is for staff, and takes its facility from the caller, never from the request. */
export const staffRoutes = async (app) => {
  app.addHook('onRoute', (route) => {
    route.config = { ...route.config, access: 'staff' };
  });
  app.register(staffMemberRoutes, { prefix: '/staff' });
  app.register(staffProgramRoutes, { prefix: '/staff' });
};
