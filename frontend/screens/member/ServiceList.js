import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { SCREEN_ICONS } from '../../navigation/screenIcons';
import { AppointmentsRow } from './AppointmentsRow';

export function ServiceList({ canBookInspection, isRestricted }) {
  const { t } = useLocale();
  return (
    <>
      <SectionHeader title={t('member.services')} />
      <ListCard>
        {!isRestricted && <AppointmentsRow />}
        {canBookInspection && (
          <ListRow
            icon={SCREEN_ICONS.InspectionBooking}
            title={t('member.inspection.title')}
            subtitle={t('member.inspection.detail')}
            onPress={() => openScreen('InspectionBooking')}
          />
        )}
        <ListRow
          icon={SCREEN_ICONS.TicketRequests}
          title={t('requests.list.title')}
          subtitle={t('requests.list.subtitle')}
          onPress={() => openScreen('TicketRequests')}
        />
        <ListRow
          icon="home-outline"
          title={t('member.addresses.title')}
          subtitle={t('member.addresses.detail')}
          onPress={() => openScreen('Addresses')}
        />
        {isRestricted && (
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
