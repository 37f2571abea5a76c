import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { SCREEN_ICONS } from '../../navigation/screenIcons';

export function AppointmentsRow() {
  const { t } = useLocale();
  return (
    <ListRow
      icon={SCREEN_ICONS.Appointments}
      title={t('appointments.entry.title')}
      subtitle={t('appointments.entry.detail')}
      onPress={() => openScreen('Appointments')}
    />
  );
}
