import { useQueryClient } from '@tanstack/react-query';
import { QueryState } from '../../components/query/QueryState';
import { useRefreshControl } from '../../components/query/useRefreshControl';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useGreeting } from '../../hooks/useGreeting';
import { useSummary } from '../../hooks/useSummary';
import { useLocale } from '../../locales/useLocale';
import { useSession } from '../../stores/sessionStore';
import { NearbyAnnouncements } from '../announcements/NearbyAnnouncements';
import { TabHeader } from '../shared/header/TabHeader';
import { NoticeList } from '../shared/notices/NoticeList';
import { SignInCard } from '../signIn/SignInCard';
import { FunctionGrid } from './FunctionGrid';
import { SummaryCard, SummarySkeleton } from './SummaryCard';
import { TicketListPreloader } from './TicketListPreloader';

const URGENT_NOTICE_COUNT = 2;

export function HomeScreen() {
  const session = useSession();
  const queryClient = useQueryClient();
  const refreshControl = useRefreshControl(() => queryClient.refetchQueries({ type: 'active' }));

  return (
    <Screen>
      <GreetingHeader name={session?.name} />
      <ScrollContent refreshControl={refreshControl}>
        {session ? <PersonalSummary /> : <SignInCard />}
        <FunctionGrid />
        <NearbyAnnouncements />
      </ScrollContent>
    </Screen>
  );
}

function GreetingHeader({ name }) {
  return <TabHeader title={useGreeting(name)} />;
}

/** The most urgent notices, and a refund and the first inspection warning even if they rank below them. */
function selectHomeNotices(notices) {
  const inspectionNotice = notices.find((notice) => notice.type.startsWith('inspection_'));
  return notices.filter(
    (notice, index) => index < URGENT_NOTICE_COUNT || notice === inspectionNotice || notice.type === 'refund_due',
  );
}

function PersonalSummary() {
  const { t } = useLocale();
  const query = useSummary();
  return (
    <QueryState query={query} errorTitle={t('home.summary.loadError')} skeleton={<SummarySkeleton />}>
      {(summary) => (
        <>
          <SummaryCard summary={summary} />
          <TicketListPreloader ticketCount={summary.ticketCount} />
          <NoticeList notices={selectHomeNotices(summary.notices)} />
        </>
      )}
    </QueryState>
  );
}
