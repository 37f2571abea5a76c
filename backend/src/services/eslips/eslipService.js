import { eq, sql } from 'drizzle-orm';
import { eslips } from '../../db/schema/index.js';
import { createApiError } from '../../utils/apiError.js';
import { FUEL_FEE } from '../bills/billTypes.js';
import { matchVehicleByPlate } from '../vehicleService.js';
import { buildEslipMessage } from './eslipMessage.js';

// SMTP replies. Any other refusal, such as a denied relay or greylisting, is no fault of the address.
const UNKNOWN_MAILBOX_CODES = [501, 550, 551, 553];

export function createEslipService({
  database,
  clock,
  logger,
  mailer,
  vehicleService,
  fuelFeeService,
  barcodeService,
}) {
  async function sendMessage(message) {
    try {
      await mailer.sendMail(message);
      return { status: 'sent' };
    } catch ({ code, command, responseCode }) {
      // The error's message is not logged, because an SMTP response can quote the recipient.
      logger.warn({ code, command, responseCode }, 'e-slip delivery failed');
      const isRecipientRejected = command === 'RCPT TO' && UNKNOWN_MAILBOX_CODES.includes(responseCode);
      return { status: 'failed', failureReason: isRecipientRejected ? 'recipient_rejected' : 'mail_unavailable' };
    }
  }

  return {
    async createEslip(userRef, { email, locale = 'zh', ...vehicleKey }) {
      const [vehicles, unpaidFees] = await Promise.all([
        vehicleService.listVehicles(userRef),
        fuelFeeService.listUnpaidBills(userRef),
      ]);
      // A fee stays due after its vehicle is sold or scrapped, so the fees' plates count as the person's too.
      const { kind, plate } = matchVehicleByPlate([...vehicles, ...unpaidFees], vehicleKey);
      const dueFees = unpaidFees.filter(
        (fee) => fee.kind === kind && fee.plate === plate && fee.status !== 'processing',
      );
      if (dueFees.length === 0) {
        throw createApiError(409, 'nothing_due', `plate ${plate} has no fuel fee with status "unpaid" or "overdue"`);
      }

      const message = await buildEslipMessage(
        { kind, plate },
        await barcodeService.addBarcodes(FUEL_FEE, dueFees),
        locale,
      );

      // Recorded first, so that the request survives a crash during the delivery.
      const eslip = { kind, plate, email, requestedAt: clock.now() };
      const [{ id }] = await database
        .insert(eslips)
        .values({ ...eslip, ownerRef: userRef, status: 'failed' })
        .returning({ id: eslips.id });
      const { status, failureReason } = await sendMessage({ to: email, ...message });
      await database
        .update(eslips)
        .set({ status, updatedAt: sql`now()` })
        .where(eq(eslips.id, id));
      return { id, ...eslip, status, failureReason };
    },
  };
}
