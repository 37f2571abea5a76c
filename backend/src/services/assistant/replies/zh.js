import { createFormatters } from './formatters.js';

const VEHICLE_KINDS = { car: '汽車', motorcycle: '機車' };
const LICENCE_STATUSES = { suspended: '吊扣中', revoked: '已吊銷', expired: '已過期' };
const APPOINTMENT_TYPES = {
  licence_car: '汽車考照',
  licence_moto: '機車考照',
  bus_training: '大客車定期訓練',
  inspection: '驗車',
};

const { formatDate: formatUnspacedDate, formatTime, formatMoney } = createFormatters('zh-TW');

/** 2026 年 8 月 31 日, as the app writes it. */
const formatDate = (value) => formatUnspacedDate(value).replace(/\d+/g, ' $& ').trimStart();

export const zh = {
  fallback: '抱歉，這個問題我答不上來，我只熟悉監理業務。可以試試下面的問題，或撥公路局專線 0800-231-035。',
  denials: {
    restricted: '外籍人士和公司行號，請到監理服務網查詢這項資料。',
    member_required: '用會員帳號登入後，才能查詢這項資料。',
  },
  describeRemainder: (count) => `另外還有 ${count} 筆。`,
  amountDue: {
    none: '你目前沒有待繳款項。',
    describeTotal: (amount) => `你的待繳總額是 ${formatMoney(amount)}。`,
  },
  bills: {
    describeOverdue: (count) => `有 ${count} 筆已逾期。`,
    describeProcessing: (count) => `有 ${count} 筆正在確認繳費結果。`,
    describeNextDueDate: (date) => `下一個期限是 ${formatDate(date)}。`,
  },
  tickets: {
    none: '你目前沒有未繳罰單。新的罰單最久可能要 2 個月才會出現。',
    describeTotal: (count, amount) => `你有 ${count} 張未繳罰單，共 ${formatMoney(amount)}。`,
  },
  fuelFees: {
    none: '你目前沒有未繳的公路養管費。',
    describeTotal: (count, amount) => `你有 ${count} 筆未繳的公路養管費，共 ${formatMoney(amount)}。`,
  },
  points: {
    none: '你沒有違規記點紀錄。',
    describeRecord({ kind, totalPoints, nextExpiry }) {
      const total = `你的${VEHICLE_KINDS[kind]}駕照近 12 個月累計 ${totalPoints} 點`;
      return totalPoints > 0 ? `${total}，最早的一筆在 ${formatDate(nextExpiry)}到期。` : `${total}。`;
    },
  },
  inspections: {
    none: '你名下沒有排定驗車日的車輛。',
    describeRecord({ plate, nextInspection, inspectionDeadline, dayCount, isOverdue }) {
      if (isOverdue) {
        return `${plate} 已逾期未驗，期限是 ${formatDate(inspectionDeadline)}。`;
      }
      return dayCount > 0
        ? `${plate} 的驗車日是 ${formatDate(nextInspection)}，還有 ${dayCount} 天。`
        : `${plate} 該驗車了，請在 ${formatDate(inspectionDeadline)}前完成。`;
    },
  },
  vehicles: {
    none: '你名下沒有車輛。',
    describeRecord: ({ kind, plate }) => `你名下有${VEHICLE_KINDS[kind]} ${plate}。`,
  },
  licences: {
    none: '查不到你的駕照資料。',
    describeRecord: ({ kind, status, expiresAt }) =>
      `你的${VEHICLE_KINDS[kind]}駕照${LICENCE_STATUSES[status] ?? `有效至 ${formatDate(expiresAt)}`}。`,
  },
  learnerPermits: {
    none: '查不到你的學習駕照。',
    describeRecord: ({ permitNo, status, expiresAt }) =>
      status === 'valid'
        ? `你的學習駕照 ${permitNo} 有效至 ${formatDate(expiresAt)}。`
        : `你的學習駕照 ${permitNo} 已在 ${formatDate(expiresAt)}到期。`,
  },
  appointments: {
    none: '你目前沒有即將到來的預約。',
    guestNote: '驗車預約要以會員身分登入才查得到。',
    describeRecord: ({ type, slotStart, office }) =>
      `你預約了 ${formatDate(slotStart)} ${formatTime(slotStart)} 在${office.name}的${APPOINTMENT_TYPES[type]}。`,
  },
};
