import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { joinDetails, preventLineBreaks } from '../../utils/formatters';

export function AnnouncementList({ announcements, nearestOffice }) {
  const { t, localizeField, formatShortDate } = useLocale();
  return (
    <ListCard>
      {announcements.length === 0 && <EmptyRow nearestOffice={nearestOffice} />}
      {announcements.map((announcement) => (
        <ListRow
          key={announcement.id}
          title={localizeField(announcement, 'title')}
          subtitle={joinDetails(
            localizeField(announcement, 'officeName'),
            preventLineBreaks(t('location.approximateDistance', { distance: announcement.distanceKm })),
            preventLineBreaks(formatShortDate(announcement.publishedAt)),
          )}
          onPress={() => openScreen('Announcement', { announcement })}
        />
      ))}
    </ListCard>
  );
}

function EmptyRow({ nearestOffice }) {
  const { t, localizeField } = useLocale();
  if (!nearestOffice) {
    return (
      <ListRow
        icon="megaphone-outline"
        title={t('announcements.emptyTitle')}
        subtitle={t('announcements.emptyMessage')}
      />
    );
  }
  return (
    <ListRow
      icon="business-outline"
      title={t('announcements.noOfficeTitle')}
      subtitle={t('announcements.nearestOffice', {
        name: localizeField(nearestOffice, 'name'),
        distance: nearestOffice.distanceKm,
      })}
      onPress={() => openScreen('OfficeDetail', { officeId: nearestOffice.id })}
    />
  );
}
