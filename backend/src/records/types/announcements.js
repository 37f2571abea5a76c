import { announcements } from '../../db/schema/index.js';
import { parseTimestamp } from '../dateFields.js';
import { defineOptional, defineRequired, parseKey, parseLongText, parseText } from '../fields.js';
import { ID_ALIASES, OFFICE_ID_ALIASES } from './sharedFields.js';

/** @type {import('./index.js').RecordType} */
export const announcementRecordType = {
  name: 'announcements',
  table: announcements,
  key: ['id'],
  fields: {
    id: defineRequired(parseKey, [...ID_ALIASES, '公告編號']),
    officeId: defineRequired(parseKey, OFFICE_ID_ALIASES),
    title: defineRequired(parseText, ['標題', '主旨', '公告標題']),
    titleEn: defineOptional(parseText, ['英文標題']),
    body: defineRequired(parseLongText, ['內容', '內文', '公告內容']),
    bodyEn: defineOptional(parseLongText, ['英文內容']),
    publishedAt: defineRequired(parseTimestamp, ['發布日期', '發佈日期', '公告日期']),
    expiresAt: defineOptional(parseTimestamp, ['下架日期', '截止日期']),
  },
};
