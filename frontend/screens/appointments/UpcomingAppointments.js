import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/query/QueryState';
import { useRefreshControl } from '../../components/query/useRefreshControl';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useUpcomingAppointments } from '../../hooks/useAppointments';
import { useLocale } from '../../locales/useLocale';
import { AppointmentCard } from './AppointmentCard';
import { AppointmentTypeList } from './AppointmentTypeList';

/** Also lists a withdrawn booking until its time, so that it does not disappear unexplained. */
export function UpcomingAppointments({ isMember }) {
  const { t } = useLocale();
  const upcomingQuery = useUpcomingAppointments();
  const refreshControl = useRefreshControl(upcomingQuery.refetch);

  function renderAppointments({ items, withdrawnItems = [] }) {
    const appointments = [...withdrawnItems, ...items];
    if (appointments.length === 0) {
      return (
        <ListCard>
          <ListRow
            icon="calendar-clear-outline"
            tone="info"
            title={t('appointments.upcoming.emptyTitle')}
            subtitle={t('appointments.upcoming.emptyMessage')}
          />
        </ListCard>
      );
    }
    return appointments.map((appointment) => <AppointmentCard key={appointment.id} appointment={appointment} />);
  }

  return (
    <ScrollContent refreshControl={refreshControl}>
      <QueryState
        isSection
        query={upcomingQuery}
        errorTitle={t('appointments.loadError')}
        skeleton={<SkeletonCards count={1} />}
      >
        {renderAppointments}
      </QueryState>
      <AppointmentTypeList />
      {!isMember && (
        <Text variant="small" color="muted" className="text-center">
          {t('appointments.upcoming.guestNote')}
        </Text>
      )}
    </ScrollContent>
  );
}
