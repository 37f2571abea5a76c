/** Notices, messages and the phone's reminders begin this many days before `nextInspection`. */
export const INSPECTION_NOTICE_DAY_COUNT = 30;
