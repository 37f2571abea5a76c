import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useGetScreenDenial } from '../../hooks/useGetScreenDenial';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { SCREEN_ICONS } from '../../navigation/screenIcons';
import { useSession } from '../../stores/sessionStore';

const SERVICES = [
  { screenName: 'Appointments', titleKey: 'appointments.entry.title', detailKey: 'appointments.entry.detail' },
  { screenName: 'InspectionBooking', titleKey: 'member.inspection.title', detailKey: 'member.inspection.detail' },
  { screenName: 'TicketRequests', titleKey: 'requests.list.title', detailKey: 'requests.list.subtitle' },
  { screenName: 'Statement', titleKey: 'payment.statement.link', detailKey: 'payment.statement.linkDetail' },
  { screenName: 'TicketCheck', titleKey: 'ticketSearch.check.title', detailKey: 'member.ticketCheck.detail' },
  { screenName: 'MileageLookup', titleKey: 'member.mileageLookup.title', detailKey: 'member.mileageLookup.detail' },
  { screenName: 'Addresses', titleKey: 'member.addresses.title', detailKey: 'member.addresses.detail' },
];

/** The services that the session may use. */
export function ServiceList({ hasVehicles = false }) {
  const { t } = useLocale();
  const session = useSession();
  const getScreenDenial = useGetScreenDenial();
  const isAvailable = ({ screenName }) =>
    !getScreenDenial(screenName) && (screenName !== 'InspectionBooking' || hasVehicles);

  return (
    <>
      <SectionHeader title={t('member.services')} />
      <ListCard>
        {SERVICES.filter(isAvailable).map(({ screenName, titleKey, detailKey }) => (
          <ListRow
            key={screenName}
            icon={SCREEN_ICONS[screenName]}
            title={t(titleKey)}
            subtitle={t(detailKey)}
            onPress={() => openScreen(screenName)}
          />
        ))}
        {session?.isForeignOrEntity && (
          <ListRow
            icon="id-card-outline"
            title={t('member.restricted.title')}
            subtitle={t('member.restricted.detail')}
            onPress={() => openScreen('RestrictionNotice')}
          />
        )}
      </ListCard>
    </>
  );
}
