import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/query/QueryState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonCards } from '../../components/Skeleton';
import { useLicences } from '../../hooks/useLicences';
import { useVehicles } from '../../hooks/useVehicles';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { useSession } from '../../stores/sessionStore';
import { TabHeader } from '../shared/header/TabHeader';
import { SignInCard } from '../signIn/SignInCard';
import { ContactList } from './ContactList';
import { IdentityCard } from './IdentityCard';
import { MemberOverview } from './MemberOverview';
import { NotificationPrompt } from './NotificationPrompt';
import { ServiceList } from './ServiceList';
import { VehicleSection } from './VehicleSection';

export function MemberScreen() {
  const { t } = useLocale();
  const session = useSession();
  const isMember = session?.mode === 'member';
  return (
    <Screen>
      <TabHeader title={t('member.title')}>
        <IconButton icon="settings-outline" label={t('settings.title')} onPress={() => openScreen('Settings')} />
      </TabHeader>
      {!isMember && <GuestOverview session={session} />}
      {isMember && session.isForeignOrEntity && <MemberOverview session={session} />}
      {isMember && !session.isForeignOrEntity && <NationalMemberOverview session={session} />}
    </Screen>
  );
}

function NationalMemberOverview({ session }) {
  return <MemberOverview session={session} licenceQuery={useLicences()} vehicleQuery={useVehicles()} />;
}

function GuestOverview({ session }) {
  const { t } = useLocale();
  return (
    <ScrollContent>
      {session ? <IdentityCard session={session} /> : <SignInCard />}
      {session && !session.isForeignOrEntity && <GuestVehicles />}
      {session && <NotificationPrompt />}
      <ListCard>
        <ListRow
          icon="person-outline"
          tone="accent"
          title={t('signIn.memberPrompt.action')}
          subtitle={t('member.benefits')}
          onPress={() => openScreen('SignIn', { mode: 'member' })}
        />
      </ListCard>
      <ServiceList />
      <ContactList />
    </ScrollContent>
  );
}

function GuestVehicles() {
  const { t } = useLocale();
  return (
    <QueryState
      isSection
      query={useVehicles()}
      errorTitle={t('vehicles.loadError')}
      skeleton={<SkeletonCards count={1} />}
    >
      {({ items }) => <VehicleSection vehicles={items} />}
    </QueryState>
  );
}
