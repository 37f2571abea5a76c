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

// Two notices leave both rows of tiles in view on a typical phone.
const TOP_NOTICE_COUNT = 2;
const PRIORITY_NOTICE_COUNT = 3;

export function HomeScreen() {
  const session = useSession();
  const queryClient = useQueryClient();
  const refreshControl = useRefreshControl(() => queryClient.refetchQueries({ type: 'active' }));

  return (
    <Screen>
      <GreetingHeader session={session} />
      <ScrollContent refreshControl={refreshControl}>
        {session ? <PersonalSummary /> : <SignInCard />}
        <FunctionGrid />
        <NearbyAnnouncements />
      </ScrollContent>
    </Screen>
  );
}

function GreetingHeader({ session }) {
  // A guest's name is masked.
  return <TabHeader title={useGreeting(session?.mode === 'member' ? session.name : undefined)} />;
}

/** A refund ranks last, since it needs no action, but Home is the only screen that would announce it to a guest. */
function isHomeNotice({ type, severity }, index) {
  const hasPriority = severity === 'danger' || type.startsWith('inspection_');
  return type === 'refund_due' || index < (hasPriority ? PRIORITY_NOTICE_COUNT : TOP_NOTICE_COUNT);
}

function PersonalSummary() {
  const { t } = useLocale();
  const query = useSummary();
  return (
    <QueryState query={query} isSection errorTitle={t('home.summary.loadError')} skeleton={<SummarySkeleton />}>
      {(summary) => (
        <>
          <SummaryCard summary={summary} />
          <TicketListPreloader ticketCount={summary.ticketCount} />
          <NoticeList notices={summary.notices} isShown={isHomeNotice} />
        </>
      )}
    </QueryState>
  );
}
