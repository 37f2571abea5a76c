import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/query/QueryState';
import { useRefreshControl } from '../../components/query/useRefreshControl';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { usePastAppointments, useUpcomingAppointments } from '../../hooks/useAppointments';
import { useNow } from '../../hooks/useNow';
import { useLocale } from '../../locales/useLocale';
import { DEADLINE_CHECK_INTERVAL_MS, filterWithdrawnAppointments } from '../../utils/appointments';
import { AppointmentCard } from './AppointmentCard';
import { AppointmentTypeList } from './AppointmentTypeList';

/** Also lists a withdrawn booking until its time, so that it does not disappear unexplained. */
export function UpcomingAppointments({ isMember }) {
  const { t } = useLocale();
  const nowMs = useNow(DEADLINE_CHECK_INTERVAL_MS);
  const upcomingQuery = useUpcomingAppointments();
  const pastQuery = usePastAppointments();
  const refreshControl = useRefreshControl(() => Promise.all([upcomingQuery.refetch(), pastQuery.refetch()]));

  function renderAppointments({ items }) {
    const appointments = [...filterWithdrawnAppointments(pastQuery.data?.items ?? [], items, nowMs), ...items];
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
      <QueryState query={upcomingQuery} errorTitle={t('appointments.loadError')} skeleton={<SkeletonCards count={1} />}>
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
