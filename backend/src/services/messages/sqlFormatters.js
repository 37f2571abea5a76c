import { sql } from 'drizzle-orm';

// Messages are written by INSERT ... SELECT, so these functions take and return SQL expressions.

const TIME_ZONE = sql`'Asia/Taipei'`;

/** A template tag that concatenates its text and its SQL expressions. A null expression is left out. */
export function concatText(strings, ...expressions) {
  const parts = strings.flatMap((text, index) => [sql`${text}::text`, expressions[index]]).slice(0, -1);
  return sql`concat(${sql.join(parts, sql`, `)})`;
}

/** Selects the value of `textsByKey` that `key` names. */
export const selectText = (textsByKey, key) => sql`(${JSON.stringify(textsByKey)}::jsonb ->> ${key}::text)`;

export const formatMoney = (amount) => sql`('NT$' || to_char(${amount}, 'FM999,999,999,999,999'))`;

export const formatChineseDate = (date) => sql`to_char(${date}, 'FMYYYY" 年 "FMMM" 月 "FMDD" 日"')`;

export const formatEnglishDate = (date) => sql`to_char(${date}, 'FMDD FMMonth YYYY')`;

export const formatTime = (localTime) => sql`to_char(${localTime}, 'HH24:MI')`;

export const toTaipeiTime = (instant) => sql`(${instant} at time zone ${TIME_ZONE})`;

/** The calendar event for a date without a time starts at 09:00 in Taipei. */
export const getEventStart = (date) => sql`((${date} + time '09:00') at time zone ${TIME_ZONE})`;
