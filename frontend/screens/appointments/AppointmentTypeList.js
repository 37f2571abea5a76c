import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useLocale } from '../../locales/useLocale';
import { APPOINTMENT_ICONS } from '../../utils/appointments';
import { joinLabels } from '../../utils/formatters';
import { openBooking } from './bookingNavigation';

export function AppointmentTypeList() {
  const { t } = useLocale();
  return (
    <>
      <SectionHeader title={t('appointments.newBooking')} />
      <ListCard>
        {Object.entries(APPOINTMENT_ICONS).map(([type, icon]) => (
          <ListRow
            key={type}
            icon={icon}
            title={t(`appointments.types.${type}.title`)}
            subtitle={t(`appointments.types.${type}.description`)}
            label={joinLabels(t('appointments.newBooking'), t(`appointments.types.${type}.title`))}
            onPress={() => openBooking({ type })}
          />
        ))}
      </ListCard>
    </>
  );
}
