import { createAnnouncementService } from './announcementService.js';
import { createAppointmentService } from './appointments/appointmentService.js';
import { createBookingService } from './appointments/bookingService.js';
import { createEligibilityService } from './appointments/eligibilityService.js';
import { createSlotService } from './appointments/slotService.js';
import { createAssistantService } from './assistant/assistantService.js';
import { createBarcodeService } from './barcodeService.js';
import { createBillService } from './bills/billService.js';
import { FUEL_FEE, TICKET } from './bills/billTypes.js';
import { createCoachService } from './coachService.js';
import { createDeviceService } from './devices/deviceService.js';
import { createDeviceUpdateService } from './devices/deviceUpdateService.js';
import { createEslipService } from './eslips/eslipService.js';
import { createHealthService } from './healthService.js';
import { createLicenceService } from './licenceService.js';
import { createMessageService } from './messages/messageService.js';
import { createReminderService } from './messages/reminderService.js';
import { createMetricsService } from './metricsService.js';
import { createOfficeService } from './officeService.js';
import { createLedgerMetricsService } from './payments/ledgerMetricsService.js';
import { createOrderService } from './payments/orderService.js';
import { createPaymentService } from './payments/paymentService.js';
import { createReconciliationService } from './payments/reconciliationService.js';
import { createRefundService } from './payments/refundService.js';
import { createProfileService } from './profile/profileService.js';
import { createQuestionService } from './questionService.js';
import { createRateLimitService } from './rateLimitService.js';
import { createSessionService } from './sessionService.js';
import { createSignInService } from './signInService.js';
import { createSummaryService } from './summary/summaryService.js';
import { createAttachmentService } from './tickets/attachmentService.js';
import { createFilingService } from './tickets/filingService.js';
import { createTicketDetailService } from './tickets/ticketDetailService.js';
import { createTicketRequestService } from './tickets/ticketRequestService.js';
import { createVehicleService } from './vehicleService.js';

/**
 * @typedef {object} Dependencies
 * @property {import('../db/database.js').Database} database
 * @property {ReturnType<import('../gateways/paymentGateway.js').createPaymentGateway>} paymentGateway
 * @property {import('../gateways/mailer.js').Mailer} mailer
 * @property {ReturnType<import('../gateways/evidenceGateway.js').createEvidenceGateway>} [evidenceGateway]
 * @property {import('../utils/time.js').Clock} clock
 * @property {import('pino').Logger} logger
 * @property {ReturnType<import('../config/settings.js').loadServerConfig>} config
 */

/** @param {Dependencies} dependencies */
export function createServices({ database, paymentGateway, mailer, evidenceGateway, clock, logger, config }) {
  const healthService = createHealthService({ database });
  const questionService = createQuestionService({ database });
  const officeService = createOfficeService({ database });
  const announcementService = createAnnouncementService({ database, clock });
  const coachService = createCoachService({ database });

  const rateLimitService = createRateLimitService({ database, clock, config });
  const sessionService = createSessionService({ database, clock });
  const deviceService = createDeviceService({ database, clock });
  const deviceUpdateService = createDeviceUpdateService({ database, clock });
  const signInService = createSignInService({
    database,
    clock,
    config,
    rateLimitService,
    sessionService,
    deviceService,
  });

  const vehicleService = createVehicleService({ database });
  const licenceService = createLicenceService({ database, clock });

  const eligibilityService = createEligibilityService({ database, clock });
  const slotService = createSlotService({ database, clock });
  const appointmentService = createAppointmentService({ database, clock });
  const bookingService = createBookingService({ database, clock, appointmentService, vehicleService });

  const ticketService = createBillService(TICKET, { database, clock });
  const fuelFeeService = createBillService(FUEL_FEE, { database, clock });
  const barcodeService = createBarcodeService({ database });
  const eslipService = createEslipService({
    database,
    clock,
    logger,
    mailer,
    vehicleService,
    fuelFeeService,
    barcodeService,
  });

  const attachmentService = createAttachmentService({ database, clock });
  const ticketRequestService = createTicketRequestService({ database, clock });
  const ticketDetailService = createTicketDetailService({
    database,
    evidenceGateway,
    ticketService,
    ticketRequestService,
    barcodeService,
  });
  const filingService = createFilingService({ database, clock, config, ticketDetailService, ticketRequestService });

  const orderService = createOrderService({ database, paymentGateway, clock, config, logger });
  const paymentService = createPaymentService({
    database,
    clock,
    config,
    logger,
    orderService,
    ticketService,
    fuelFeeService,
  });
  const reconciliationService = createReconciliationService({ database, clock, logger, orderService });
  const refundService = createRefundService({ database });
  const ledgerMetricsService = createLedgerMetricsService({ database, clock, config, logger });

  const profileService = createProfileService({ database });
  const messageService = createMessageService({ database });
  const reminderService = createReminderService({ database, clock });

  const summaryService = createSummaryService({
    clock,
    ticketService,
    fuelFeeService,
    paymentService,
    refundService,
    vehicleService,
    licenceService,
    appointmentService,
    profileService,
    messageService,
    deviceUpdateService,
  });
  const assistantService = createAssistantService({
    clock,
    summaryService,
    ticketService,
    fuelFeeService,
    vehicleService,
    licenceService,
    appointmentService,
  });

  const metricsService = createMetricsService({ database, clock, logger, ledgerMetricsService });

  return {
    announcementService,
    appointmentService,
    assistantService,
    attachmentService,
    barcodeService,
    bookingService,
    coachService,
    deviceService,
    deviceUpdateService,
    eligibilityService,
    eslipService,
    filingService,
    fuelFeeService,
    healthService,
    ledgerMetricsService,
    licenceService,
    messageService,
    metricsService,
    officeService,
    orderService,
    paymentService,
    profileService,
    questionService,
    rateLimitService,
    reconciliationService,
    refundService,
    reminderService,
    sessionService,
    signInService,
    slotService,
    summaryService,
    ticketDetailService,
    ticketRequestService,
    ticketService,
    vehicleService,
  };
}
