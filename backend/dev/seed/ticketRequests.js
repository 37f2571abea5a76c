import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { attachments, ticketRequests, tickets } from '../../src/db/schema/index.js';
import { drawEvidencePhoto } from '../evidencePhoto.js';

// `dayOffsets` gives each timestamp in days from today.
const REQUESTS = [
  {
    ticketNo: 'C17M2Q406',
    caseNo: '7K3M-92QD',
    type: 'objection',
    reason: 'unclear_sign',
    statement: '速限標誌被路樹完全遮住，從車道上看不到。附上同一地點的照片。',
    status: 'accepted',
    reply: '經現場勘查，標誌確遭路樹遮蔽，本案撤銷舉發。',
    replyEn: 'The sign was found to be hidden. The ticket is withdrawn.',
    dayOffsets: { createdAt: -58, reviewStartedAt: -56, decidedAt: -39 },
  },
  {
    ticketNo: 'A02H5D196',
    caseNo: 'R8TC-4WHN',
    type: 'objection',
    reason: 'unclear_sign',
    statement: '路口的待轉區標線已經磨損，當時看不出需要兩段式左轉。',
    status: 'rejected',
    reply: '路口設有兩段式左轉標誌，且清晰可見，原舉發並無違誤。',
    replyEn: 'The junction has a clearly visible two-stage turn sign. The ticket stands.',
    dayOffsets: { createdAt: -90, reviewStartedAt: -88, decidedAt: -75 },
  },
  {
    ticketNo: 'ZAB204871',
    caseNo: 'D5XA-6JEP',
    type: 'driver_transfer',
    statement: '當日由本公司駕駛執行配送，附上派車紀錄。',
    driverName: '王大同',
    driverMaskedNationalId: 'H12****456',
    status: 'in_review',
    dayOffsets: { createdAt: -5, reviewStartedAt: -3 },
  },
  {
    ticketNo: 'C18V3L690',
    caseNo: 'N2GV-7BSY',
    type: 'instalments',
    reason: 'hardship',
    statement: 'I am between jobs until the spring.',
    instalmentCount: 3,
    status: 'submitted',
    dayOffsets: { createdAt: -1 },
  },
];

async function insertRequests(database, { getTimestamp }) {
  for (const { dayOffsets, ...request } of REQUESTS) {
    const [ticket] = await database.select().from(tickets).where(eq(tickets.ticketNo, request.ticketNo));
    // A database that was seeded by an earlier version lacks the newer tickets.
    if (!ticket) {
      continue;
    }
    const timestamps = Object.fromEntries(
      Object.entries(dayOffsets).map(([name, dayOffset]) => [name, new Date(getTimestamp(dayOffset, '09:41'))]),
    );
    const { ownerRef, plate, offence, offenceEn, amount, officeId } = ticket;
    const id = randomUUID();
    await database
      .insert(ticketRequests)
      .values({ id, ownerRef, plate, offence, offenceEn, amount, officeId, ...request, ...timestamps });
    if (request.type === 'objection') {
      const content = await drawEvidencePhoto(ticket, 1);
      await database
        .insert(attachments)
        .values({ ownerRef, requestId: id, position: 1, content, createdAt: timestamps.createdAt });
    }
  }
}

/** @type {import('./index.js').Seed} */
export const ticketRequestSeed = {
  recordType: 'request-decisions',
  createItems: () => [],
  afterImport: insertRequests,
};
