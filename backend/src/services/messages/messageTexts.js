import { sql } from 'drizzle-orm';
import {
  concatText,
  formatChineseDate,
  formatEnglishDate,
  formatMoney,
  formatTime,
  selectText,
} from './sqlFormatters.js';

// Each function takes SQL expressions. A message is stored in both languages, so it follows a later change of language.

/** @typedef {Record<'title' | 'titleEn' | 'body' | 'bodyEn', import('drizzle-orm').SQL>} MessageTexts */

const APPOINTMENT_NAMES = {
  licence_car: '汽車考照',
  licence_moto: '機車考照',
  bus_training: '大客車駕駛定期訓練',
  inspection: '定期檢驗',
};
const APPOINTMENT_NAMES_EN = {
  licence_car: 'car licence test',
  licence_moto: 'motorcycle licence test',
  bus_training: 'bus driver training',
  inspection: 'vehicle inspection',
};

export const buildNewTicketTexts = ({ ticketNo, offence, offenceEn, amount, dueDate }) => ({
  title: concatText`你有 1 張新罰單`,
  titleEn: concatText`You have a new ticket`,
  body: concatText`${offence}，罰鍰 ${formatMoney(amount)}。繳納期限是 ${formatChineseDate(dueDate)}，單號 ${ticketNo}。`,
  bodyEn: concatText`${sql`coalesce(${offenceEn}, ${offence})`}: ${formatMoney(amount)}, due on ${formatEnglishDate(dueDate)}. The ticket number is ${ticketNo}.`,
});

export const buildNewTicketBatchTexts = ({ ticketCount, amount, dueDate }) => ({
  title: concatText`你有 ${ticketCount} 張新罰單`,
  titleEn: concatText`You have ${ticketCount} new tickets`,
  body: concatText`罰鍰合計 ${formatMoney(amount)}，最早的繳納期限是 ${formatChineseDate(dueDate)}。`,
  bodyEn: concatText`The fines total ${formatMoney(amount)}. The earliest due date is ${formatEnglishDate(dueDate)}.`,
});

export const buildTicketDueTexts = ({ ticketNo, balance, dueDate }) => ({
  title: concatText`罰單即將到期`,
  titleEn: concatText`A ticket is due soon`,
  body: concatText`罰單 ${ticketNo} 還有 ${formatMoney(balance)} 未繳，期限是 ${formatChineseDate(dueDate)}。逾期後罰鍰可能提高。`,
  bodyEn: concatText`${formatMoney(balance)} for ticket ${ticketNo} is due on ${formatEnglishDate(dueDate)}. The fine may rise after that.`,
});

export const buildFuelFeeDueTexts = ({ plate, balance, dueDate }) => ({
  title: concatText`公路養管費即將到期`,
  titleEn: concatText`A fuel fee is due soon`,
  body: concatText`${plate} 的公路養管費（原汽燃費）還有 ${formatMoney(balance)} 未繳，期限是 ${formatChineseDate(dueDate)}。`,
  bodyEn: concatText`The fuel fee of ${formatMoney(balance)} for ${plate} is due on ${formatEnglishDate(dueDate)}.`,
});

export const buildInspectionTexts = ({ plate, nextInspection }) => ({
  title: concatText`驗車日快到了`,
  titleEn: concatText`An inspection is coming up`,
  body: concatText`${plate} 的定期檢驗日是 ${formatChineseDate(nextInspection)}。現在就可以預約驗車。`,
  bodyEn: concatText`${plate} is due for its periodic inspection on ${formatEnglishDate(nextInspection)}. You can book it now.`,
});

function describeAppointment({ type, localTime, officeName, officeNameEn }) {
  return {
    zh: concatText`${formatChineseDate(localTime)} ${formatTime(localTime)} 在${officeName}的${selectText(APPOINTMENT_NAMES, type)}`,
    en: concatText`${selectText(APPOINTMENT_NAMES_EN, type)} at ${sql`coalesce(${officeNameEn}, ${officeName})`} on ${formatEnglishDate(localTime)} at ${formatTime(localTime)}`,
  };
}

export function buildAppointmentTexts(appointment) {
  const { zh, en } = describeAppointment(appointment);
  return {
    title: concatText`預約時間快到了`,
    titleEn: concatText`Your appointment is coming up`,
    body: concatText`你預約了 ${zh}。請帶齊證件，提早報到。`,
    bodyEn: concatText`You have booked a ${en}. Please arrive early with your documents.`,
  };
}

export function buildWithdrawnAppointmentTexts(appointment) {
  const { zh, en } = describeAppointment(appointment);
  return {
    title: concatText`監理站取消了你的預約`,
    titleEn: concatText`The office cancelled your appointment`,
    body: concatText`${zh}已經停辦，請重新預約其他時段。`,
    bodyEn: concatText`The ${en} will not take place. Please book another time.`,
  };
}

export const BIRTHDAY_TEXTS = {
  title: concatText`生日快樂`,
  titleEn: concatText`Happy birthday`,
  body: concatText`祝你新的一歲，一路平安。`,
  bodyEn: concatText`Wishing you a year of safe journeys.`,
};
