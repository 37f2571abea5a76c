import { getNextBirthday } from '../../utils/birthday.js';

export async function summarizeMember({ session, today }, { profileService, messageService }) {
  if (session.mode !== 'member') {
    return {};
  }
  const [{ birthDate, locale, pushOptIn, reminderOptIn }, unreadCount] = await Promise.all([
    profileService.getStoredProfile(session.userRef),
    messageService.countUnreadMessages(session.userRef),
  ]);
  return {
    unreadCount,
    preferences: { locale: locale ?? undefined, pushOptIn, reminderOptIn },
    upcomingDates: birthDate ? [{ type: 'birthday', date: getNextBirthday(birthDate, today) }] : [],
  };
}
