import { eq, sql } from 'drizzle-orm';
import { eslips } from '../../db/schema/index.js';
import { createApiError } from '../../utils/apiError.js';
import { matchVehicleByPlate } from '../vehicleService.js';
import { buildEslipMessage } from './eslipMessage.js';

export function createEslipService({ database, clock, logger, mailer, vehicleService, fuelFeeService }) {
  async function sendMessage(message) {
    try {
      await mailer.sendMail(message);
      return 'sent';
    } catch ({ code, command, responseCode }) {
      // The error's message is not logged, because an SMTP response can quote the recipient.
      logger.warn({ code, command, responseCode }, 'e-slip delivery failed');
      return 'failed';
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

      // Recorded first, so that the request survives a crash during the delivery.
      const eslip = { kind, plate, email, requestedAt: clock.now() };
      const [{ id }] = await database
        .insert(eslips)
        .values({ ...eslip, ownerRef: userRef, status: 'failed' })
        .returning({ id: eslips.id });
      const status = await sendMessage({ to: email, ...buildEslipMessage({ kind, plate }, dueFees, locale) });
      await database
        .update(eslips)
        .set({ status, updatedAt: sql`now()` })
        .where(eq(eslips.id, id));
      return { id, ...eslip, status };
    },
  };
}
