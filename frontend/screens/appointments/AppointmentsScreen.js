import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { QueryList } from '../../components/query/QueryList';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { StatusMessage } from '../../components/StatusMessage';
import { usePastAppointments } from '../../hooks/useAppointments';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { useSession } from '../../stores/sessionStore';
import { AppointmentCard } from './AppointmentCard';
import { AppointmentTypeList } from './AppointmentTypeList';
import { UpcomingAppointments } from './UpcomingAppointments';

export function AppointmentsScreen({ navigation, route }) {
  const { t } = useLocale();
  const session = useSession();
  const tab = route.params?.tab === 'past' ? 'past' : 'upcoming';

  if (!session) {
    return <SignedOutAppointments />;
  }
  return (
    <Screen>
      <SegmentedTabs
        options={['upcoming', 'past'].map((value) => ({ value, label: t(`appointments.${value}.tab`) }))}
        value={tab}
        onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
        className="px-4 py-1.5"
      />
      {tab === 'upcoming' ? <UpcomingAppointments isMember={session.mode === 'member'} /> : <PastAppointments />}
    </Screen>
  );
}

/** Open slots are public, so the user signs in only to book one. */
function SignedOutAppointments() {
  const { t } = useLocale();
  return (
    <Screen>
      <ScrollContent>
        <ListCard>
          <ListRow
            icon="log-in-outline"
            tone="accent"
            title={t('appointments.signedOut.title')}
            subtitle={t('appointments.signedOut.message')}
            onPress={() => openScreen('SignIn')}
          />
        </ListCard>
        <AppointmentTypeList />
      </ScrollContent>
    </Screen>
  );
}

function PastAppointments() {
  const { t } = useLocale();
  return (
    <QueryList
      query={usePastAppointments()}
      errorTitle={t('appointments.loadError')}
      empty={
        <StatusMessage
          icon="time-outline"
          title={t('appointments.past.emptyTitle')}
          message={t('appointments.past.emptyMessage')}
        />
      }
      renderItem={({ item }) => <AppointmentCard appointment={item} />}
    />
  );
}
