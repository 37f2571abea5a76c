import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { CachedDataBanner } from '../../components/query/CachedDataBanner';
import { RetryBanner } from '../../components/query/RetryBanner';
import { useRefreshControl } from '../../components/query/useRefreshControl';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useProfile } from '../../hooks/useProfile';
import { useSummary } from '../../hooks/useSummary';
import { useLocale } from '../../locales/useLocale';
import { combineQueries } from '../../utils/combineQueries';
import { NoticeList } from '../shared/notices/NoticeList';
import { ContactList } from './ContactList';
import { IdentityCard } from './IdentityCard';
import { LicenceSection } from './LicenceSection';
import { NotificationPrompt } from './NotificationPrompt';
import { ServiceList } from './ServiceList';
import { useMemberGreeting } from './useMemberGreeting';
import { VehicleSection } from './VehicleSection';

/** Each section shows as soon as its own data is there. A restricted member has no `licenceQuery` or `vehicleQuery`. */
export function MemberOverview({ session, licenceQuery, vehicleQuery }) {
  const { t } = useLocale();
  const summaryQuery = useSummary();
  const profileQuery = useProfile();
  const query = combineQueries([summaryQuery, profileQuery, licenceQuery, vehicleQuery].filter(Boolean));
  const greeting = useMemberGreeting(session, profileQuery.data?.birthDate);
  const licences = licenceQuery?.data?.items;
  const vehicles = vehicleQuery?.data?.items;

  return (
    <ScrollContent refreshControl={useRefreshControl(query.refetch)}>
      <Text color="muted">{greeting}</Text>
      {query.data && <CachedDataBanner query={query} />}
      {!query.data && query.isError && (
        <RetryBanner title={t('member.loadError')} error={query.error} onRetry={query.refetch} />
      )}
      {licences ? <LicenceSection session={session} licences={licences} /> : <IdentityCard session={session} />}
      {summaryQuery.data && <NoticeSection notices={summaryQuery.data.notices} />}
      {query.data && <NotificationPrompt />}
      {!query.data && !query.isError && <SkeletonCards count={1} />}
      {vehicles && <VehicleSection vehicles={vehicles} />}
      <ServiceList hasVehicles={vehicles?.length > 0} />
      <ContactList />
    </ScrollContent>
  );
}

function NoticeSection({ notices }) {
  const { t } = useLocale();
  return (
    <>
      <SectionHeader title={t('member.notices.title')} />
      <NoticeList notices={notices} />
      {notices.length === 0 && (
        <ListCard>
          <ListRow
            icon="checkmark"
            tone="success"
            title={t('member.notices.empty')}
            subtitle={t('member.notices.emptyDetail')}
          />
        </ListCard>
      )}
    </>
  );
}
