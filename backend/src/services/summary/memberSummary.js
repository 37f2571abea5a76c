import { getNextBirthday } from '../../utils/birthday.js';

export function summarizeMember({ session, today, records }) {
  if (session.mode !== 'member') {
    return {};
  }
  const { birthDate, locale, pushOptIn, reminderOptIn } = records.member;
  return {
    unreadCount: records.unreadCount,
    preferences: { locale: locale ?? undefined, pushOptIn, reminderOptIn },
    upcomingDates: birthDate ? [{ type: 'birthday', date: getNextBirthday(birthDate, today) }] : [],
  };
}
