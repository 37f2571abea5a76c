import { Router } from 'express';
import { addAppointmentRoutes } from './appointmentRoutes.js';
import { addAssistantRoutes } from './assistantRoutes.js';
import { addAuthorityRoutes } from './authorityRoutes.js';
import { addBillRoutes } from './billRoutes.js';
import { addCoachRoutes } from './coachRoutes.js';
import { addDeviceRoutes } from './deviceRoutes.js';
import { addEslipRoutes } from './eslipRoutes.js';
import { addHealthRoutes } from './healthRoutes.js';
import { addLicenceRoutes } from './licenceRoutes.js';
import { addMessageRoutes } from './messageRoutes.js';
import { addOfficeRoutes } from './officeRoutes.js';
import { addPaymentRoutes } from './paymentRoutes.js';
import { addProfileRoutes } from './profileRoutes.js';
import { addQuestionRoutes } from './questionRoutes.js';
import { addSessionRoutes } from './sessionRoutes.js';
import { addSummaryRoutes } from './summaryRoutes.js';
import { addTicketRequestRoutes } from './ticketRequestRoutes.js';
import { addVehicleRoutes } from './vehicleRoutes.js';

/**
 * @typedef {object} RouteContext
 * @property {object} services
 * @property {ReturnType<import('../middleware/access.js').createAccessMiddleware>} access
 * @property {import('../db/database.js').Database} database Only for the authority's imports and exports.
 * @property {ReturnType<import('../config/settings.js').loadServerConfig>} config
 * @property {import('../utils/time.js').Clock} clock
 * @property {import('pino').Logger} logger
 */

/**
 * All areas share one router: Express defers to the event loop after each nested router that does not match.
 *
 * @param {RouteContext} context
 */
export function createRouter(context) {
  const router = Router();
  addAppointmentRoutes(router, context);
  addAssistantRoutes(router, context);
  addAuthorityRoutes(router, context);
  addBillRoutes(router, context);
  addCoachRoutes(router, context);
  addDeviceRoutes(router, context);
  addEslipRoutes(router, context);
  addHealthRoutes(router, context);
  addLicenceRoutes(router, context);
  addMessageRoutes(router, context);
  addOfficeRoutes(router, context);
  addPaymentRoutes(router, context);
  addProfileRoutes(router, context);
  addQuestionRoutes(router, context);
  addSessionRoutes(router, context);
  addSummaryRoutes(router, context);
  addTicketRequestRoutes(router, context);
  addVehicleRoutes(router, context);
  return router;
}
