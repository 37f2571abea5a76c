import { createAnnouncementService } from './announcementService.js';
import { createAppointmentService } from './appointments/appointmentService.js';
import { createBookingService } from './appointments/bookingService.js';
import { createSlotService } from './appointments/slotService.js';
import { createAssistantService } from './assistant/assistantService.js';
import { createBillService } from './bills/billService.js';
import { FUEL_FEE, TICKET } from './bills/billTypes.js';
import { createCoachService } from './coachService.js';
import { createEslipService } from './eslips/eslipService.js';
import { createHealthService } from './healthService.js';
import { createLicenceService } from './licenceService.js';
import { createMessageService } from './messages/messageService.js';
import { createReminderService } from './messages/reminderService.js';
import { createOfficeService } from './officeService.js';
import { createOrderService } from './payments/orderService.js';
import { createPaymentService } from './payments/paymentService.js';
import { createReconciliationService } from './payments/reconciliationService.js';
import { createProfileService } from './profile/profileService.js';
import { createQuestionService } from './questionService.js';
import { createRateLimitService } from './rateLimitService.js';
import { createRecordService } from './recordService.js';
import { createSessionService } from './sessionService.js';
import { createSignInService } from './signInService.js';
import { createSummaryService } from './summary/summaryService.js';
import { createVehicleService } from './vehicleService.js';

/**
 * @typedef {object} Dependencies
 * @property {import('../db/database.js').Database} database
 * @property {ReturnType<import('../gateways/paymentGateway.js').createPaymentGateway>} paymentGateway
 * @property {import('../gateways/mailer.js').Mailer} mailer
 * @property {import('../utils/time.js').Clock} clock
 * @property {import('pino').Logger} logger
 * @property {ReturnType<import('../config/settings.js').loadServerConfig>} config
 */

// Each factory receives the dependencies and the services that are listed before it.
const SERVICE_FACTORIES = {
  healthService: createHealthService,
  questionService: createQuestionService,
  rateLimitService: createRateLimitService,
  recordService: createRecordService,
  officeService: createOfficeService,
  announcementService: createAnnouncementService,
  coachService: createCoachService,
  sessionService: createSessionService,
  signInService: createSignInService,
  vehicleService: createVehicleService,
  licenceService: createLicenceService,
  slotService: createSlotService,
  appointmentService: createAppointmentService,
  bookingService: createBookingService,
  ticketService: (dependencies) => createBillService(TICKET, dependencies),
  fuelFeeService: (dependencies) => createBillService(FUEL_FEE, dependencies),
  eslipService: createEslipService,
  orderService: createOrderService,
  paymentService: createPaymentService,
  reconciliationService: createReconciliationService,
  profileService: createProfileService,
  messageService: createMessageService,
  reminderService: createReminderService,
  // Last, because they use the other services.
  summaryService: createSummaryService,
  assistantService: createAssistantService,
};

/** @param {Dependencies} dependencies */
export function createServices(dependencies) {
  const services = {};
  for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) {
    services[name] = createService({ ...dependencies, ...services });
  }
  return services;
}
