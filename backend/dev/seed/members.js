import { eq } from 'drizzle-orm';
import { messages } from '../../src/db/schema/index.js';
import { createReminderService } from '../../src/services/messages/reminderService.js';
import { systemClock } from '../../src/utils/time.js';
import { personSeed } from './people.js';

const SCAM_WARNING = {
  title: '小心假冒監理站的繳費簡訊',
  titleEn: 'Beware of fake payment texts',
  body: '監理機關的簡訊只會從 111 發出，也不會附上繳費連結。\n\n收到可疑的簡訊或郵件時，請不要點開連結，直接在路伴查詢，或撥 165 查證。',
  bodyEn:
    'Real texts come only from 111 and never link to a payment page.\n\nIf a text or an email looks suspicious, do not open its link. Check your records in Luban, or call 165.',
};
const ADDRESS_CHECK = {
  title: '請確認你的通訊地址',
  titleEn: 'Please check your postal address',
  body: '罰單與通知會寄到你登記的住居所或就業處所。搬家或換工作後，記得更新地址。',
  bodyEn: 'Tickets and notices go to your registered residence or workplace. Update it when you move or change jobs.',
};
const SAFETY_BRIEFING = {
  title: '汽車貨運業年度行車安全講習暨大型車行車視野輔助系統查核說明會報到通知',
  titleEn: 'Annual road safety course for freight operators, with a briefing on heavy vehicle blind spot system audits',
  body: '請負責人或安全管理人員攜帶營業執照影本、車輛清冊與駕駛人名冊，於開始前 20 分鐘至中壢監理站三樓會議室報到。\n\n課程約三小時，內容包含駕駛工時管理、裝載規定與行車紀錄器資料保存。無法出席者，請於三天前來電改期。',
  bodyEn:
    'The owner or the safety manager should check in 20 minutes early at the third-floor meeting room of Zhongli Motor Vehicles Station, with a copy of the business licence and the lists of vehicles and drivers.\n\nThe course takes about three hours and covers driving hours, loading rules and tachograph records. If you cannot attend, call at least three days ahead.',
};

const MESSAGES = [
  { ownerRef: 'yijun', ...SCAM_WARNING, dayOffset: -6 },
  { ownerRef: 'yijun', ...ADDRESS_CHECK, dayOffset: -41 },
  { ownerRef: 'fleet', ...SAFETY_BRIEFING, dayOffset: -1, eventInDays: 12 },
  ...Array.from({ length: 80 }, (_, index) => ({
    ownerRef: 'fleet',
    ...[SCAM_WARNING, ADDRESS_CHECK, SAFETY_BRIEFING][index % 3],
    dayOffset: -4 - index * 5,
  })),
].map((message, index) => ({ id: `M${1001 + index}`, ...message }));

/**
 * Earlier messages from the authority. The other seeds cause today's messages, as they would in production.
 *
 * @type {import('./index.js').Seed}
 */
export const messageSeed = {
  recordType: 'messages',
  createItems: ({ getTimestamp }) =>
    MESSAGES.map(({ id, ownerRef, title, titleEn, body, bodyEn, eventInDays }) => ({
      id,
      ownerRef,
      title,
      titleEn,
      body,
      bodyEn,
      eventStart: eventInDays && getTimestamp(eventInDays, '13:30'),
    })),
  async afterImport(database, { getTimestamp }) {
    for (const { id, dayOffset } of MESSAGES) {
      const changes = { receivedAt: new Date(getTimestamp(dayOffset)), read: dayOffset < -5 };
      await database.update(messages).set(changes).where(eq(messages.id, id));
    }
  },
};

/**
 * Moves the birthday of the `birthday` login to today, and creates the reminders without waiting for their job.
 *
 * @type {import('./index.js').Seed}
 */
export const birthdaySeed = {
  recordType: 'people',
  isRepeatable: true,
  createItems: async () => (await personSeed.createItems()).filter(({ userRef }) => userRef === 'birthday'),
  afterImport: (database) => createReminderService({ database, clock: systemClock }).createDueReminders(),
};
